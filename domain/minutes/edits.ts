import type { MinutesPart } from './records';

export interface TextEdit {
  text: string;
  /** The part's revision when the writer began. */
  baseRevision: number;
}

/** Whether saving the edit would overwrite text that its writer has not seen. */
export const isOvertaken = (
  edit: TextEdit,
  part: Pick<MinutesPart, 'text' | 'revision'>,
): boolean =>
  edit.baseRevision !== part.revision && edit.text.trim() !== part.text;

/** Their text, then each line of mine that theirs lacks. */
export function bothTexts(theirs: string, mine: string): string {
  const theirLines = theirs.split('\n').map(line => line.trim());
  const added = mine
    .split('\n')
    .filter(line => !line.trim() || !theirLines.includes(line.trim()));
  return `${theirs}\n\n${added.join('\n').trim()}`.trim();
}
