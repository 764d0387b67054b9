import { numberText, resultText } from '@domain/decisions/wording';
import type { Block, Printout } from '@domain/minutes/printout';
import { t } from '@domain/text';
import { formatInstant, type Instant } from '@domain/time';
import { unprintableIn } from '../pdf/typeface';
import { typeset } from '../pdf/typeset';
import type { Register, RegisterEntry } from './register';

function blocksOf(entry: RegisterEntry, timeZone: string): Block[] {
  const facts = [
    [
      t('decisions.export.date'),
      formatInstant(entry.closedAt, 'longDate', timeZone),
    ],
    [t('decisions.editor.body'), entry.body],
    [t('decisions.export.occasion'), entry.occasion],
    [
      t('decisions.editor.threshold'),
      t(`decisions.thresholds.${entry.threshold}`),
    ],
    [t('decisions.recused'), entry.recusedNames],
  ];
  return [
    { kind: 'heading', text: `${entry.number}. ${entry.title}` },
    ...facts
      .filter(([, text]) => text)
      .map(([label, text]): Block => ({ kind: 'fact', label, text })),
    {
      kind: 'decision',
      label: numberText(entry.number),
      text: entry.text,
      outcome: resultText(entry),
    },
  ];
}

export function registerPdf(
  { board, entries }: Register,
  now: Instant,
): Promise<Buffer> {
  const title = t('decisions.export.title');
  const printout: Printout = {
    overline: board.companyName,
    title,
    subtitle: t('decisions.export.subtitle', {
      board: board.name,
      count: entries.length,
      day: formatInstant(now, 'longDate', board.timeZone),
    }),
    footer: `${board.name} · ${title}`,
    blocks: entries.flatMap(entry => blocksOf(entry, board.timeZone)),
  };
  if (unprintableIn([printout]))
    printout.blocks.unshift({
      kind: 'note',
      text: t('decisions.export.unprintable'),
    });
  return typeset(printout);
}
