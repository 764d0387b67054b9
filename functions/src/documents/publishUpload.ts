import { publishUpload } from '@domain/documents/contracts';
import { t } from '@domain/text';
import { boardAction } from '../core/action';
import { announceUpload } from './announcePaper';
import { folderNamed } from './folders';
import { prepareUpload } from './prepareVersion';
import { publishVersion } from './publishVersion';
import { namedUpload, requireUploader } from './uploads';

export const publishUploadAction = boardAction(publishUpload, {
  allow: 'admin',
  target: namedUpload,
  audit: ({ input }) => input.title,
  prepare({ target, caller }) {
    requireUploader(target, caller.userId);
    return prepareUpload(target.id);
  },
  async run({ work, boardId, caller, input, prepared }) {
    const folderId =
      input.folderId ??
      (await folderNamed(work, boardId, t('documents.folders.first'))).id;
    const sentWith = await Promise.all(
      input.sentWith.map(id => work.requireOnBoard('documents', id, boardId)),
    );
    const { paper, version } = await publishVersion(work, prepared, {
      ...input,
      folderId,
    });
    await announceUpload(work, caller, paper, sentWith);
    return { documentId: paper.id, version: version.version };
  },
});
