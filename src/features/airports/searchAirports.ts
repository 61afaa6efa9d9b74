import type {AirportCatalog} from './airportCatalog';
import {readEntry, type AirportDatabase} from './airportDatabase';
import type {AirportEntry} from './AirportEntry';
import {findRowsByPrefix, intersectRows} from './searchIndex';
import {
  joinLeadingInitials,
  splitSearchWords,
  toCodeTerm,
  toFirstWordTerm,
} from './searchTerms';

export const MAX_QUERY_LENGTH = 120;
export const MAX_RESULT_COUNT = 100;
const GENERIC_WORDS = ['airport', 'airfield'];

/** False for an initial and for a generic word, finished or not: both match most of the database. */
function isSpecificWord(word: string): boolean {
  return (
    word.length > 1 &&
    !GENERIC_WORDS.some(genericWord => genericWord.startsWith(word))
  );
}

function listQueryWords(query: string): string[] {
  const words = [...new Set(joinLeadingInitials(splitSearchWords(query)))];
  const specificWords = words.filter(isSpecificWord);
  return specificWords.length > 0 ? specificWords : words.slice(0, 1);
}

function findRowsByArea(
  {areaSearchIndex, areas}: AirportDatabase,
  word: string,
) {
  const areaIndexes = new Set(findRowsByPrefix(areaSearchIndex, word));
  return [...areaIndexes].map(index => areas[index].rowIndexes);
}

/** Every word starts a word of the airport. Words after the first may also name its state or country. */
function findRowsByWords(database: AirportDatabase, words: string[]): number[] {
  const {airportSearchIndex} = database;
  const rowLists = words.map((word, wordIndex) =>
    findRowsByPrefix(airportSearchIndex, word).concat(
      ...(wordIndex > 0 ? findRowsByArea(database, word) : []),
    ),
  );
  const rows = intersectRows(rowLists, database.rows.length, MAX_RESULT_COUNT);
  // "bern" lists Bern before the larger San Bernardino.
  const firstWordRows = findRowsByPrefix(
    airportSearchIndex,
    toFirstWordTerm(words[0]),
  ).filter(rowIndex => rows.includes(rowIndex));
  return [...new Set([...firstWordRows, ...rows])];
}

function findCustomEntries(catalog: AirportCatalog, words: string[]) {
  const {customSearchIndex, customEntries} = catalog;
  return intersectRows(
    words.map(word => findRowsByPrefix(customSearchIndex, word)),
    customEntries.length,
    Infinity,
  ).map(rowIndex => customEntries[rowIndex]);
}

/** Returns exact codes, then custom airfields, then built-in airports from large to small. */
export function searchAirports(
  catalog: AirportCatalog,
  query: string,
): AirportEntry[] {
  const words = query.length > MAX_QUERY_LENGTH ? [] : listQueryWords(query);
  if (words.length === 0) {
    return [];
  }
  const {database} = catalog;
  const code = query.trim().toUpperCase();
  const customEntries = findCustomEntries(catalog, words);
  // "le bo" is the start of Le Bourget, not the code LEBO.
  const codeRows = code.includes(' ')
    ? []
    : findRowsByPrefix(database.airportSearchIndex, toCodeTerm(code));
  const wordRows = findRowsByWords(database, words).filter(
    rowIndex => !codeRows.includes(rowIndex),
  );

  return [
    ...customEntries.filter(({airport}) => airport.ident === code),
    ...codeRows.map(rowIndex => readEntry(database, rowIndex)),
    ...customEntries.filter(({airport}) => airport.ident !== code),
    ...wordRows.map(rowIndex => readEntry(database, rowIndex)),
  ].slice(0, MAX_RESULT_COUNT);
}
