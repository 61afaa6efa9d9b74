import type {AirportCatalog} from './airportCatalog';
import {readEntry, type AirportDatabase} from './airportDatabase';
import type {AirportEntry} from './AirportEntry';
import {
  splitSearchWords,
  toCodeTerm,
  toFirstWordTerm,
  toPrefixTerm,
} from './searchText';

export const MAX_QUERY_LENGTH = 120;
export const MAX_RESULT_COUNT = 100;
/** Matches past this count are small airfields that a longer query finds. */
const MAX_CANDIDATE_COUNT = 1000;

function findRowIndexes(
  {searchTexts}: AirportDatabase,
  term: string,
  isAccepted: (rowIndex: number) => boolean = () => true,
): number[] {
  const rowIndexes: number[] = [];
  for (let rowIndex = 0; rowIndex < searchTexts.length; rowIndex++) {
    if (searchTexts[rowIndex].includes(term) && isAccepted(rowIndex)) {
      rowIndexes.push(rowIndex);
      if (rowIndexes.length === MAX_CANDIDATE_COUNT) {
        break;
      }
    }
  }
  return rowIndexes;
}

/** Every word starts a word of the airport. Words after the first may also name its state or country. */
function findRowsByWords(database: AirportDatabase, words: string[]): number[] {
  const {searchTexts, areas, areaIndexes} = database;
  const [firstTerm, ...otherTerms] = words.map(toPrefixTerm);
  return findRowIndexes(database, firstTerm, rowIndex =>
    otherTerms.every(
      term =>
        searchTexts[rowIndex].includes(term) ||
        areas[areaIndexes[rowIndex]].searchText.includes(term),
    ),
  );
}

/** Keeps major airports first. In each size group, "bern" puts Bern before San Bernardino. */
function rankRows(
  {searchTexts, majorAirportCount}: AirportDatabase,
  rowIndexes: number[],
  firstWord: string,
): number[] {
  const term = toFirstWordTerm(firstWord);
  return partitionItems(rowIndexes, index => index < majorAirportCount)
    .flatMap(sizeGroup =>
      partitionItems(sizeGroup, index => searchTexts[index].includes(term)),
    )
    .flat();
}

function partitionItems<T>(items: T[], isMatch: (item: T) => boolean) {
  const matches: T[] = [];
  const others: T[] = [];
  items.forEach(item => (isMatch(item) ? matches : others).push(item));
  return [matches, others];
}

/** Returns exact codes, then custom airfields, then built-in airports from large to small. */
export function searchAirports(
  {database, customEntries}: AirportCatalog,
  query: string,
): AirportEntry[] {
  const words = query.length > MAX_QUERY_LENGTH ? [] : splitSearchWords(query);
  if (words.length === 0) {
    return [];
  }
  const codeTerm = toCodeTerm(query);
  const prefixTerms = words.map(toPrefixTerm);
  const readRow = (rowIndex: number) => readEntry(database, rowIndex);

  const [customCodeMatches, customWordMatches] = partitionItems(
    customEntries.filter(({searchText}) =>
      prefixTerms.every(term => searchText.includes(term)),
    ),
    ({searchText}) => searchText.includes(codeTerm),
  );
  // "le bo" is the start of Le Bourget, not the code LEBO.
  const codeRows = /\s/.test(query.trim())
    ? []
    : findRowIndexes(database, codeTerm);
  const wordRows = rankRows(
    database,
    findRowsByWords(database, words),
    words[0],
  )
    .filter(rowIndex => !codeRows.includes(rowIndex))
    .slice(0, MAX_RESULT_COUNT);

  return [
    ...customCodeMatches,
    ...codeRows.map(readRow),
    ...customWordMatches,
    ...wordRows.map(readRow),
  ].slice(0, MAX_RESULT_COUNT);
}
