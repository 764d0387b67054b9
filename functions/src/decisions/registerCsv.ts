import { tableCsv, type Column } from '@domain/csv';
import { CHOICES } from '@domain/decisions/records';
import { t } from '@domain/text';
import { dayIn } from '@domain/time';
import type { Register, RegisterEntry } from './register';

export function registerCsv({ board, entries }: Register): string {
  const columns: Column<RegisterEntry>[] = [
    [t('decisions.export.number'), entry => entry.number],
    [
      t('decisions.export.date'),
      entry => dayIn(entry.closedAt, board.timeZone),
    ],
    [t('decisions.editor.title'), entry => entry.title],
    [t('decisions.editor.text'), entry => entry.text],
    [t('decisions.editor.body'), entry => entry.body],
    [t('decisions.export.occasion'), entry => entry.occasion],
    [
      t('decisions.editor.threshold'),
      entry => t(`decisions.thresholds.${entry.threshold}`),
    ],
    [
      t('decisions.export.outcome'),
      entry => t(`decisions.outcomes.${entry.result.outcome}`),
    ],
    ...CHOICES.map((choice): Column<RegisterEntry> => [
      t(`decisions.cast.${choice}`),
      entry => entry.result.tally[choice],
    ]),
    [t('decisions.recused'), entry => entry.recusedNames],
  ];
  return tableCsv(columns, entries);
}
