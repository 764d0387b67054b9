const UNACCENTED: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};

/** The form in which text is searched: no case, accents or ligatures. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u064b-\u0652]/g, '')
    .replace(/[ßæœøđłıς’‘]/g, letter => UNACCENTED[letter]);
}

/** True when every word typed occurs somewhere in the text. */
export function matchesSearch(text: string, typed: string): boolean {
  const folded = fold(text);
  return fold(typed)
    .split(/\s+/)
    .every(word => folded.includes(word));
}
