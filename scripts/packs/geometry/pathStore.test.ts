import {calculateSignedArea, createRectangleRing, densifyPath} from './path';
import {createPathStore, queryPathStore} from './pathStore';

const BOUNDS = {minX: 0, minY: 0, maxX: 10, maxY: 10};

it('a ring with every vertex outside the bounds still covers them', () => {
  const ring = createRectangleRing({minX: -5, minY: -5, maxX: 15, maxY: 15});
  const store = createPathStore([densifyPath(ring, 1)], 'polygon');

  expect(queryPathStore(store, BOUNDS).map(calculateSignedArea)).toEqual([100]);
});

it('a line enters the bounds from its last vertex outside them', () => {
  const store = createPathStore([[-30, 1, -20, 9, -4, 2, 4, 6]], 'line');

  expect(queryPathStore(store, BOUNDS)).toEqual([[0, 4, 4, 6]]);
});
