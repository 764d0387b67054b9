import type { Font } from 'fontkit';
import { characterCode, type Printout } from '@domain/minutes/printout';

const FILES = {
  regular: 'DejaVuSerifCondensed',
  bold: 'DejaVuSerifCondensed-Bold',
  italic: 'DejaVuSerifCondensed-Italic',
};
export type Face = keyof typeof FILES;

export const fontPath = (face: Face): string =>
  require.resolve(`dejavu-fonts-ttf/ttf/${FILES[face]}.ttf`);

let fonts: Font[] | undefined;

function canPrint(character: string): boolean {
  fonts ??= (Object.keys(FILES) as Face[]).map(face =>
    require('fontkit').openSync(fontPath(face)),
  );
  return (
    character === '\n' ||
    fonts.every(font =>
      font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    )
  );
}

/** Joins accents to their letters, and evens out the breaks and invisible marks that pasting brings. */
const charactersOf = (text: string): string[] => [
  ...text
    .normalize('NFC')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/\t/g, '    ')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, ''),
];

/** The text with a code, such as `[U+738B]`, for each character that the typeface lacks. */
export const printable = (text: string): string =>
  charactersOf(text)
    .map(character =>
      canPrint(character) ? character : characterCode(character),
    )
    .join('');

/** Each character of the printouts that the typeface lacks, once. */
export function unprintableIn(printouts: Printout[]): string {
  const texts = printouts.flatMap(({ blocks, ...head }) =>
    [head, ...blocks].flatMap(part => Object.values(part)),
  );
  return [...new Set(charactersOf(texts.join('\n')))]
    .filter(character => !canPrint(character))
    .join('');
}
