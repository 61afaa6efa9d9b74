import {calculateSignedArea} from '../geometry/path';
import {traceContours} from './traceContours';

function traceRingAreas(borderValue, centerValue) {
  const grid = new Float32Array(9).fill(borderValue).fill(centerValue, 4, 5);
  return Object.fromEntries(
    [...traceContours(grid, 10)].map(([band, rings]) => [
      band,
      rings.map(calculateSignedArea),
    ]),
  );
}

it('surrounds a summit with one clockwise ring per interval', () => {
  expect(traceRingAreas(0, 20)).toEqual({1: [1.125], 2: [0.125]});
});

it('surrounds a pit with a counterclockwise ring', () => {
  expect(traceRingAreas(10, 0)).toEqual({1: [-0.5]});
});
