import { deleteFolder } from '@domain/documents/contracts';
import { Refusal } from '@domain/Refusal';
import { t } from '@domain/text';
import { boardAction } from '../core/action';

export const deleteFolderAction = boardAction(deleteFolder, {
  allow: 'admin',
  target: (reader, { folderId }) => reader.require('folders', folderId),
  audit: ({ target }) => target.name,
  async run({ work, target: { id } }) {
    const contents = await Promise.all([
      work.list('folders', { where: [['parentId', '==', id]], limit: 1 }),
      work.list('documents', { where: [['folderId', '==', id]], limit: 1 }),
    ]);
    if (contents.flat().length > 0)
      throw new Refusal(t('documents.folders.notEmpty'));
    work.delete('folders', id);
  },
});
