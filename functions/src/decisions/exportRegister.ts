import * as contracts from '@domain/decisions/contracts';
import { t } from '@domain/text';
import { boardAction, namedBoard } from '../core/action';
import { readRegister } from './register';
import { registerCsv } from './registerCsv';

export const exportRegister = boardAction(contracts.exportRegister, {
  allow: 'admin',
  target: namedBoard,
  repeatable: true,
  audit: ({ input }) => input.format.toUpperCase(),
  async prepare({ boardId, input: { format } }) {
    const register = await readRegister(boardId);
    const name = `${t('decisions.export.title')}.${format}`;
    return { name, mimeType: 'text/csv', text: registerCsv(register) };
  },
  run: ({ prepared }) => prepared,
});
