import {bisectLeft} from 'd3-array';

/** An inverted index from terms to the rows that contain them. */
export interface SearchIndex {
  /** Sorted, so the terms that share a prefix are adjacent. */
  terms: string[];
  /** The rows of `terms[i]` are `rowIndexes[offsets[i]]` up to `rowIndexes[offsets[i + 1]]`. */
  offsets: number[];
  rowIndexes: number[];
}

const LAST_CODE_UNIT = '\uffff';

export function createSearchIndex(termsByRow: string[][]): SearchIndex {
  const rowsByTerm = new Map<string, Set<number>>();
  termsByRow.forEach((rowTerms, rowIndex) => {
    for (const term of rowTerms) {
      const rows = rowsByTerm.get(term) ?? new Set();
      rowsByTerm.set(term, rows.add(rowIndex));
    }
  });

  const terms = [...rowsByTerm.keys()].sort();
  const offsets = [0];
  const rowIndexes: number[] = [];
  for (const term of terms) {
    rowsByTerm.get(term)?.forEach(rowIndex => rowIndexes.push(rowIndex));
    offsets.push(rowIndexes.length);
  }
  return {terms, offsets, rowIndexes};
}

/** A row appears once for each of its terms that starts with `prefix`. */
export function findRowsByPrefix(
  {terms, offsets, rowIndexes}: SearchIndex,
  prefix: string,
): number[] {
  return rowIndexes.slice(
    offsets[bisectLeft(terms, prefix)],
    offsets[bisectLeft(terms, prefix + LAST_CODE_UNIT)],
  );
}

/** Returns the `limit` lowest rows that are in every list, in ascending order. Takes up to 255 lists. */
export function intersectRows(
  rowLists: number[][],
  rowCount: number,
  limit: number,
): number[] {
  if (rowLists.some(rows => rows.length === 0)) {
    return [];
  }
  const matchCounts = new Uint8Array(rowCount);
  rowLists.forEach((rows, listIndex) => {
    // Without a JIT compiler, this loop is most of a search.
    const {length} = rows;
    for (let index = 0; index < length; index++) {
      if (matchCounts[rows[index]] === listIndex) {
        matchCounts[rows[index]] = listIndex + 1;
      }
    }
  });

  const commonRows: number[] = [];
  let rowIndex = matchCounts.indexOf(rowLists.length);
  while (rowIndex !== -1 && commonRows.length < limit) {
    commonRows.push(rowIndex);
    rowIndex = matchCounts.indexOf(rowLists.length, rowIndex + 1);
  }
  return commonRows;
}
