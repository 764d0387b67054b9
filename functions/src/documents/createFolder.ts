import { createFolder } from '@domain/documents/contracts';
import { newId } from '@domain/ids';
import { boardAction, namedBoard } from '../core/action';
import { storeFolder } from './folders';

export const createFolderAction = boardAction(createFolder, {
  allow: 'admin',
  target: namedBoard,
  audit: ({ input }) => input.name,
  async run({ work, input }) {
    const { id } = await storeFolder(work, { id: newId(), ...input });
    return { folderId: id };
  },
});
