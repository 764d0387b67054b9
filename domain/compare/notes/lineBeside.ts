import type { PageText } from '../../documents/pageText';
import { geometryOf } from '../../reader/annotations';
import { boundsOf } from '../../reader/geometry';
import { nearestWord } from '../../reader/highlights';
import type { Annotation } from '../../reader/records';

/** What stands for the quotation of a pin or a drawing: the line nearest to its middle. */
export function lineBeside(page: PageText, note: Annotation): string | null {
  const { x, y, width, height } = boundsOf(geometryOf(note));
  const word = nearestWord(page, { x: x + width / 2, y: y + height / 2 });
  if (!word) return null;
  let words = 0;
  const lines = page.text.split('\n');
  return (
    lines.find(line => (words += line.split(' ').length) > word.index) ?? null
  );
}
