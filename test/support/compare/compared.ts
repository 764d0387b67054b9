import { compareTexts } from '@domain/compare/comparison';
import { inSlices } from '@domain/compare/slices';
import type { PageText } from '@domain/documents/pageText';
import { changeListOf } from '../../../dev/inspect/changeList';
import { typeset } from './typeset';

type Paper = string | PageText[];

const set = (paper: Paper) =>
  typeof paper === 'string' ? typeset(paper).pages : paper;

export const compared = (before: Paper, after: Paper) =>
  inSlices(compareTexts({ before: set(before), after: set(after) }));

/** Each change as "removed → added". */
export const changesBetween = async (before: Paper, after: Paper) =>
  changeListOf(await compared(before, after)).changes.map(
    ({ removed, added }) => `${removed} → ${added}`.trim(),
  );
