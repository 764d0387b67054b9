import { z } from 'zod';
import { listOf } from '../fields';
import { t } from '../text';
import { accessFields, paperTitle } from './contracts';
import { MAX_FILES_AT_ONCE } from './limits';
import type { Paper, PaperAccess } from './records';
import { titleKey } from './titles';

/** "Restricted" is asked apart, so that choosing no committee can never mean everyone. */
const accessChoice = z
  .object({ restricted: z.boolean(), ...accessFields })
  .refine(choice => !choice.restricted || choice.accessCommitteeIds.length, {
    path: ['accessCommitteeIds'],
    error: t('documents.access.chooseCommittee'),
  });
export type AccessChoice = z.input<typeof accessChoice>;

export function choiceOf({
  accessCommitteeIds,
  visibleToLeaders,
}: PaperAccess): AccessChoice {
  const restricted = accessCommitteeIds.length > 0;
  return { restricted, accessCommitteeIds, visibleToLeaders };
}

export function accessOf(choice: AccessChoice): PaperAccess {
  return {
    accessCommitteeIds: choice.restricted ? choice.accessCommitteeIds : [],
    visibleToLeaders: choice.visibleToLeaders,
  };
}

export const accessForm = z.object({ access: accessChoice });
export type AccessForm = z.input<typeof accessForm>;

export const uploadForm = accessForm.extend({
  folderId: z.string(),
  meetingId: z.string(),
  files: listOf(
    z.object({ key: z.string(), title: paperTitle }),
    MAX_FILES_AT_ONCE,
  )
    .min(1, t('documents.upload.chooseFirst'))
    .superRefine((files, context) => {
      const keys = files.map(({ title }) => titleKey(title));
      keys.forEach((key, index) => {
        if (keys.indexOf(key) === index) return;
        context.addIssue({
          code: 'custom',
          path: [index, 'title'],
          message: t('documents.upload.sameTitle'),
        });
      });
    }),
});
export type UploadForm = z.input<typeof uploadForm>;

export type Placement = Omit<UploadForm, 'files'>;

/** A new version keeps its paper's folder, meeting and access, except those that were chosen. */
export function placementFor(
  form: Placement,
  chosen: readonly string[],
  earlier: Paper | null | undefined,
): Placement {
  const keeps = (part: keyof Placement): boolean => !chosen.includes(part);
  return {
    folderId: earlier && keeps('folderId') ? earlier.folderId : form.folderId,
    meetingId:
      earlier && keeps('meetingId')
        ? (earlier.meetingId ?? '')
        : form.meetingId,
    access: earlier && keeps('access') ? choiceOf(earlier) : form.access,
  };
}
