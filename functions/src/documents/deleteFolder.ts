import { deleteFolder } from '@domain/documents/contracts';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { boardAction } from '../core/action';

export const deleteFolderAction = boardAction(deleteFolder, {
  allow: 'admin',
  target: (reader, { folderId }) => reader.require('folders', folderId),
  audit: ({ target }) => target.name,
  async run({ work, target: { id } }) {
    const holds = await Promise.all([
      work.has('folders', ['parentId', '==', id]),
      work.has('documents', ['folderId', '==', id]),
    ]);
    if (holds.includes(true))
      throw new Refusal(t('documents.folders.notEmpty'));
    work.delete('folders', id);
  },
});
