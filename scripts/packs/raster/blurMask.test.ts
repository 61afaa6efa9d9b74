import {blurMask} from './blurMask';
import {blurGrid} from './gridFilters';

const SIZE = 24;

it.each([0.3, 1, 2.2])('equals blurGrid at radius %d', radius => {
  const center = (SIZE * SIZE + SIZE) / 2;
  const mask = new Float32Array(SIZE * SIZE);
  mask.set([1, 0.5], center);

  expect([...blurMask(mask, radius)]).toEqual(
    [...blurGrid(mask.slice(), radius)].map(value => expect.closeTo(value, 5)),
  );
});

it('does not spread the end of a row into the start of the next', () => {
  const mask = new Float32Array(SIZE * SIZE).fill(1, SIZE - 1, SIZE);

  expect(blurMask(mask, 1)[SIZE]).toBe(0);
});
