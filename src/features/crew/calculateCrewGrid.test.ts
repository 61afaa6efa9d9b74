import fc from 'fast-check';

import {
  calculateCrewGrid,
  CARD_GAP,
  LINE_HEIGHT_RATIO,
  MAX_TEXT_LINE_COUNT,
} from './calculateCrewGrid';

const LANDSCAPE_AREA = {width: 1066, height: 626};

describe('calculateCrewGrid', () => {
  it.each([1, 2, 5, 9])('shows %i members at once on a tablet', memberCount => {
    expect(calculateCrewGrid(memberCount, LANDSCAPE_AREA).groupCount).toBe(1);
  });

  it('divides 30 members into equal groups', () => {
    expect(calculateCrewGrid(30, LANDSCAPE_AREA)).toMatchObject({
      groupCount: 2,
      groupSize: 15,
    });
  });

  it('fits the area with the longest text on every card', () => {
    const areas = fc.record({
      width: fc.integer({min: 280, max: 1300}),
      height: fc.integer({min: 300, max: 1300}),
    });

    fc.assert(
      fc.property(fc.integer({min: 1, max: 30}), areas, (memberCount, area) => {
        const {grid, groupSize} = calculateCrewGrid(memberCount, area);
        const rowCount = Math.ceil(groupSize / grid.columnCount);
        const textHeight =
          (grid.nameFontSize + grid.positionFontSize) *
          LINE_HEIGHT_RATIO *
          MAX_TEXT_LINE_COUNT;
        const cardHeight = grid.photoSize + textHeight + 3 * grid.padding;

        expect(
          grid.columnCount * (grid.cardWidth + CARD_GAP) - CARD_GAP,
        ).toBeLessThanOrEqual(area.width);
        expect(
          rowCount * (cardHeight + CARD_GAP) - CARD_GAP,
        ).toBeLessThanOrEqual(area.height);
      }),
      {seed: 1},
    );
  });
});
