import {buildBevelData, listContourRuns} from './bevels';

const TILE = {x: 0, y: 0, width: 4096, height: 4096};
/** A square hill, clockwise from its south-west corner. */
const HILL = {
  coordinates: Int16Array.of(100, 200, 100, 100, 200, 100, 200, 200, 100, 200),
  isClosed: false,
  bounds: {x: 100, y: 100, width: 100, height: 100},
};

function buildHillBevel(side, {clip = TILE, unitsPerPoint = 8} = {}) {
  return buildBevelData(
    listContourRuns([HILL], clip),
    {side, offset: 5},
    unitsPerPoint,
  );
}

it('lights the west and north edges of a hill', () => {
  expect(buildHillBevel('lit')).toBe('M100 200l0 -100 100 0 5 5 -100 0 0 100Z');
});

it('shades the east and south edges of a hill', () => {
  expect(buildHillBevel('shaded')).toBe(
    'M200 100l0 100 -100 0 5 5 100 0 0 -100Z',
  );
});

it('keeps the shadow of a hill that lies just west of the clip', () => {
  expect(buildHillBevel('shaded', {clip: {...TILE, x: 202}})).toContain(
    'M200 100l0 100',
  );
});

it('narrows the bevels of a strongly magnified tile', () => {
  expect(buildHillBevel('lit', {unitsPerPoint: 1.2})).toContain(' 2 2 ');
});
