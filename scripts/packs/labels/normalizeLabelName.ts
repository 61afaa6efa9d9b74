/** Latin-1, Latin Extended-A, Romanian, dashes and the apostrophe: all in Inter. */
const DRAWABLE_NAME_PATTERN = /^[ -~¡-¬®-ňŊ-žȘ-ț–—’]+$/;

/** Letters of Latin alphabets that have no Unicode decomposition. */
const LETTER_REPLACEMENTS: Partial<Record<string, string>> = {
  Ə: 'A',
  ə: 'a',
  ǝ: 'a',
  ɛ: 'e',
  ɔ: 'o',
};

/** Returns the name as the app's font can draw it, or null if it cannot. */
export function normalizeLabelName(name: string): string | null {
  const composed = name
    .normalize('NFC')
    .replace(/[‘`ʻʼʽʾʿ]/g, '’')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (DRAWABLE_NAME_PATTERN.test(composed)) {
    return composed;
  }
  const unaccented = composed
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/./gu, letter => LETTER_REPLACEMENTS[letter] ?? letter);
  return DRAWABLE_NAME_PATTERN.test(unaccented) ? unaccented : null;
}
