import {
  createSearchIndex,
  findRowsByPrefix,
  intersectRows,
} from './searchIndex';

const INDEX = createSearchIndex([['london'], ['lima', 'zurich'], ['long']]);

it('finds the rows of every term with a prefix', () => {
  expect(findRowsByPrefix(INDEX, 'lon')).toEqual([0, 2]);
});

it('finds the rows of the last term', () => {
  expect(findRowsByPrefix(INDEX, 'zurich')).toEqual([1]);
});

it('intersects unsorted lists in ascending order', () => {
  expect(
    intersectRows(
      [
        [3, 0, 1],
        [1, 2, 3],
      ],
      4,
      Infinity,
    ),
  ).toEqual([1, 3]);
});

it('counts a row that repeats in one list once', () => {
  expect(intersectRows([[0, 0], [1]], 2, Infinity)).toEqual([]);
});
