import * as contracts from '@domain/decisions/contracts';
import { t } from '@domain/text';
import { boardAction, namedBoard } from '../core/action';
import { readRegister } from './register';
import { registerCsv } from './registerCsv';
import { registerPdf } from './registerPdf';

export const exportRegister = boardAction(contracts.exportRegister, {
  allow: 'admin',
  target: namedBoard,
  repeatable: true,
  audit: ({ input }) => input.format.toUpperCase(),
  async prepare({ boardId, input: { format } }) {
    const register = await readRegister(boardId);
    const name = `${t('decisions.export.title')}.${format}`;
    if (format === 'csv')
      return { name, mimeType: 'text/csv', text: registerCsv(register) };
    const pdf = await registerPdf(register, Date.now());
    const base64 = pdf.toString('base64');
    return { name, mimeType: 'application/pdf', base64 };
  },
  run: ({ prepared }) => prepared,
});
