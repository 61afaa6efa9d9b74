/** Letters that Unicode decomposition leaves intact. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};
/** How these letters are spelled on a keyboard that lacks them. */
const DIGRAPHS: Record<string, string> = {
  ä: 'ae',
  å: 'aa',
  ö: 'oe',
  ø: 'oe',
  ü: 'ue',
};
const SYNONYM_GROUPS = [
  ['st', 'saint', 'sankt', 'sint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['intl', 'international'],
];

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTERS = /[^ -~]/g;
/** Letters and digits of any script; the gaps are the punctuation and symbol blocks. */
const WORDS = /[a-z0-9\u00c0-\u02af\u0370-\u1fff\u3040-\ud7ff]+/g;

/** The words of `text`, in lower case and without accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(COMBINING_MARKS, '')
      .replace(
        NON_ASCII_CHARACTERS,
        letter => LETTER_REPLACEMENTS[letter] ?? letter,
      )
      .match(WORDS) ?? []
  );
}

/** "M & M Airfield" gives `mm` and `airfield`. */
export function joinLeadingInitials(words: string[]): string[] {
  const wordIndex = words.findIndex(word => word.length > 1);
  const initialCount = wordIndex === -1 ? words.length : wordIndex;
  return initialCount > 1
    ? [words.slice(0, initialCount).join(''), ...words.slice(initialCount)]
    : words;
}

/** The terminator turns a prefix lookup into an exact one. */
export function toCodeTerm(code: string): string {
  return `${splitSearchWords(code).join('')}#`;
}

/** The term for the first word of a major airport's name. */
export function toFirstWordTerm(word: string): string {
  return `^${word}#`;
}

/** Adds Zuerich to Zürich, OHare to O’Hare and La Guardia to LaGuardia. */
function listSpellings(name: string): string[] {
  return [
    name,
    name
      .toLowerCase()
      .replace(NON_ASCII_CHARACTERS, letter => DIGRAPHS[letter] ?? letter),
    name.replace(/['’]/g, ''),
    name.replace(/([a-z])([A-Z])/g, '$1 $2'),
  ];
}

/** Returns terms such as `lszh#`, `zrh#`, `zurich` and `zuerich`. */
export function listSearchTerms(codes: string[], names: string[]): string[] {
  const words = names
    .flatMap(listSpellings)
    .flatMap(spelling => joinLeadingInitials(splitSearchWords(spelling)));
  const synonyms = SYNONYM_GROUPS.filter(group =>
    group.some(word => words.includes(word)),
  ).flat();
  return [...codes.map(toCodeTerm), ...words, ...synonyms];
}
