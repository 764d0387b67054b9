import { z } from 'zod';
import { contract } from '../contract';
import {
  idList,
  orBlank,
  recordId,
  requiredText,
  TEXT_LIMITS,
} from '../fields';
import { MAX_ACCESS_COMMITTEES, MAX_FILES_AT_ONCE } from './limits';

const oneLine = (max: number): z.ZodString =>
  requiredText(max).overwrite(text => text.replace(/\s+/g, ' '));

export const paperTitle = oneLine(TEXT_LIMITS.title);

export const accessFields = {
  accessCommitteeIds: idList(MAX_ACCESS_COMMITTEES),
  visibleToLeaders: z.boolean(),
};

/** Wider access is refused until the administrator has said what becomes of earlier versions. */
const earlierVersions = z.enum(['keep', 'withdraw']).optional();
export type EarlierVersions = z.output<typeof earlierVersions>;

export const startUpload = contract(
  'documents.startUpload',
  z.object({ boardId: recordId }),
).returning<{ uploadId: string }>();

export const cancelUpload = contract(
  'documents.cancelUpload',
  z.object({ uploadId: recordId }),
);

export const publishUpload = contract(
  'documents.publishUpload',
  z.object({
    uploadId: recordId,
    title: paperTitle,
    /** Without one, the paper goes to a folder that is made for it. */
    folderId: orBlank(recordId),
    meetingId: orBlank(recordId),
    ...accessFields,
    earlierVersions,
    /** The papers published just before it from the same form, so that people are told once. */
    sentWith: idList(MAX_FILES_AT_ONCE).default([]),
  }),
).returning<{ documentId: string; version: number }>();

export const editPaper = contract(
  'documents.editPaper',
  z.object({
    documentId: recordId,
    title: paperTitle,
    folderId: recordId,
    meetingId: orBlank(recordId),
  }),
);

export const setPaperAccess = contract(
  'documents.setPaperAccess',
  z.object({ documentId: recordId, ...accessFields, earlierVersions }),
);

const aPaper = z.object({ documentId: recordId });
export const withdrawPaper = contract('documents.withdrawPaper', aPaper);
export const restorePaper = contract('documents.restorePaper', aPaper);

const aVersion = z.object({ versionId: recordId });
export const withdrawVersion = contract('documents.withdrawVersion', aVersion);
export const restoreVersion = contract('documents.restoreVersion', aVersion);

export const folderForm = z.object({
  name: oneLine(TEXT_LIMITS.name),
  parentId: orBlank(recordId),
});

export const createFolder = contract(
  'documents.createFolder',
  folderForm.extend({ boardId: recordId }),
).returning<{ folderId: string }>();

export const editFolder = contract(
  'documents.editFolder',
  folderForm.extend({ folderId: recordId }),
);

export const deleteFolder = contract(
  'documents.deleteFolder',
  z.object({ folderId: recordId }),
);
