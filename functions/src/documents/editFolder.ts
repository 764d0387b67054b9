import { editFolder } from '@domain/documents/contracts';
import { boardAction } from '../core/action';
import { storeFolder } from './folders';

export const editFolderAction = boardAction(editFolder, {
  allow: 'admin',
  target: (reader, { folderId }) => reader.require('folders', folderId),
  audit: ({ input }) => input.name,
  async run({ work, target, input: { name, parentId } }) {
    await storeFolder(work, { ...target, name, parentId });
  },
});
