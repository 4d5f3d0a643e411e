// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
};

const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’ʻ`]/g;
// "D.C." and "U.S.A." are one word each.
const DOT_BETWEEN_INITIALS = /\b([a-z])\.(?=[a-z]\b)/g;
export const PUNCTUATION = /[-‐‑–—.,;:/()[\]"“”]/g;

/** Returns lower-case text without accents or apostrophes: "St. John’s" becomes "st. johns". */
export function foldLetters(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(DOT_BETWEEN_INITIALS, '$1');
}

/**
 * Returns lower-case words without accents, separated by single spaces: "St. John’s" becomes "saint johns".
 * Line breaks stay, so that one call can fold a whole list.
 */
export function foldText(text: string): string {
  return foldLetters(text)
    .replace(PUNCTUATION, ' ')
    .replace(/ {2,}/g, ' ')
    .trim()
    .replace(/\bst /g, 'saint ')
    .replace(/\bft /g, 'fort ');
}
