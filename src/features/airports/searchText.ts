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
  ['st', 'saint', 'sankt'],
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

/** The substrings of a search text that mark a word's start, the name's first word and a whole code. */
export const toPrefixTerm = (word: string) => ` ${word}`;
export const toFirstWordTerm = (word: string) => `# ${word} `;
export const toCodeTerm = (code: string) =>
  ` ${splitSearchWords(code).join('')}#`;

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

/** Returns text such as ` lszh# zrh# zurich zuerich `, which a search tests with `includes`. */
export function buildSearchText(codes: string[], names: string[]): string {
  const words = splitSearchWords(names.flatMap(listSpellings).join(' '));
  const synonyms = SYNONYM_GROUPS.filter(group =>
    group.some(word => words.includes(word)),
  ).flat();
  const terms = new Set([
    ...codes.map(toCodeTerm),
    ...[...words, ...synonyms].map(toPrefixTerm),
  ]);
  return `${[...terms].join('')} `;
}
