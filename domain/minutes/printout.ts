import { t } from '../text';

/** One piece of a formal text. Screens and PDFs are drawn from the same blocks, so they agree. */
export type Block =
  | { kind: 'heading' | 'paragraph' | 'note'; text: string }
  | { kind: 'fact'; label: string; text: string }
  | { kind: 'decision'; label: string; text: string; outcome: string };

export interface Printout {
  /** Above the title, such as the company's name. */
  overline: string;
  title: string;
  subtitle: string;
  /** On every page, beside its number. */
  footer: string;
  blocks: Block[];
}

/** How a character that the typeface lacks is printed: `[U+738B]`. */
export const characterCode = (character: string): string =>
  `[U+${(character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')}]`;

const CHARACTERS_NAMED = 40;

export function unprintableText(unprintable: string): string {
  const characters = [...unprintable];
  const more = characters.length > CHARACTERS_NAMED ? ' …' : '';
  return t('minutes.unprintable', {
    characters: characters.slice(0, CHARACTERS_NAMED).join(' ') + more,
    example: characterCode(characters[0]),
  });
}
