import {simplifyPath} from './simplifyPath';

it('removes only the vertices within the tolerance', () => {
  expect(simplifyPath([0, 0, 5, 0.5, 10, 0, 10, 10], 1)).toEqual([
    0, 0, 10, 0, 10, 10,
  ]);
});

it('keeps the corners of a ring', () => {
  expect(simplifyPath([0, 0, 5, 0, 9, 0, 9, 9, 0, 0], 1)).toEqual([
    0, 0, 9, 0, 9, 9, 0, 0,
  ]);
});
