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
