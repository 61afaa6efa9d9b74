import {calculateRowDrag} from './calculateRowDrag';

const ROW_HEIGHTS = [60, 100, 80];

describe('calculateRowDrag', () => {
  it.each([
    [50, 0],
    [51, 1],
    [141, 2],
  ])(
    'drops the first row after %i points at index %i',
    (translationY, expectedIndex) => {
      expect(calculateRowDrag(ROW_HEIGHTS, 0, translationY).toIndex).toBe(
        expectedIndex,
      );
    },
  );

  it('shifts a passed row by the height of the dragged row', () => {
    expect(calculateRowDrag(ROW_HEIGHTS, 2, -70).offsets).toEqual([0, 80, -70]);
  });

  it('stops the dragged row at the top of the list', () => {
    expect(calculateRowDrag(ROW_HEIGHTS, 2, -900).offsets[2]).toBe(-160);
  });
});
