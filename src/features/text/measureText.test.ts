import {measureTextWidth} from './measureText';

const FONT_SIZE = 20;

it('an accent adds no width', () => {
  expect(measureTextWidth('Zürich', FONT_SIZE)).toBe(
    measureTextWidth('Zurich', FONT_SIZE),
  );
});

it('a CJK character is at least one em wide', () => {
  expect(measureTextWidth('東京', FONT_SIZE)).toBeGreaterThanOrEqual(
    2 * FONT_SIZE,
  );
});
