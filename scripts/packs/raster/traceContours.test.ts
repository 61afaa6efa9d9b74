import {calculateSignedArea} from '../geometry/path';
import {traceContours} from './traceContours';

function createGrid(edgeValue, centerValue) {
  return new Float32Array(9).fill(edgeValue).fill(centerValue, 4, 5);
}

test('surrounds a summit with one clockwise ring per interval', () => {
  expect(traceContours(createGrid(0, 20), 10).map(calculateSignedArea)).toEqual(
    [1.125, 0.125],
  );
});

test('surrounds a pit with a counterclockwise ring', () => {
  expect(traceContours(createGrid(10, 0), 10).map(calculateSignedArea)).toEqual(
    [-0.5],
  );
});

test('joins a contour that crosses the grid into one line', () => {
  const slope = new Float32Array([0, 10, 10, 0, 10, 10, 0, 10, 10]);

  expect(traceContours(slope, 10)).toEqual([[0.5, 2, 0.5, 1, 0.5, 0]]);
});

test('ends a contour at a NaN cell', () => {
  const slope = new Float32Array([0, 10, 10, 0, 10, 10, NaN, 10, 10]);

  expect(traceContours(slope, 10)).toEqual([[0.5, 1, 0.5, 0]]);
});
