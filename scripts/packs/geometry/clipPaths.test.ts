import {clipPaths} from './clipPaths';
import {calculateSignedArea, createRectangleRing, reversePath} from './path';

const BOUNDS = {minX: 0, minY: 0, maxX: 10, maxY: 10};

it('splits a line that leaves the bounds and returns', () => {
  expect(clipPaths([[5, 2, 15, 2, 15, 8, 5, 8]], 'line', BOUNDS)).toEqual([
    [5, 2, 10, 2],
    [10, 8, 5, 8],
  ]);
});

it('a ring around the bounds becomes the bounds', () => {
  const ring = createRectangleRing({minX: -5, minY: -5, maxX: 15, maxY: 15});

  expect(clipPaths([ring], 'polygon', BOUNDS).map(calculateSignedArea)).toEqual(
    [100],
  );
});

it('a clipped hole is still a hole', () => {
  const hole = reversePath(
    createRectangleRing({minX: 5, minY: 5, maxX: 15, maxY: 15}),
  );

  expect(clipPaths([hole], 'polygon', BOUNDS).map(calculateSignedArea)).toEqual(
    [-25],
  );
});

it('drops a ring that wraps around a corner without entering the bounds', () => {
  const ring = [-5, -5, 5, -5, 5, -2, -2, -2, -2, 5, -5, 5, -5, -5];

  expect(clipPaths([ring], 'polygon', BOUNDS)).toEqual([]);
});
