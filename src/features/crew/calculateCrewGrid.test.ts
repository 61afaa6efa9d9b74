import fc from 'fast-check';

import {calculateCardLayout} from './calculateCardLayout';
import {calculateCrewGrid, CREW_CARD_GAP_PT} from './calculateCrewGrid';

const LANDSCAPE_AREA = {width: 1066, height: 626};
const PORTRAIT_AREA = {width: 706, height: 942};
const SHORT_TEXT = {name: 'Member', position: 'Captain'};
const LONGEST_TEXT = {name: 'W'.repeat(40), position: 'W'.repeat(30)};

function calculateGrid(memberCount, area, cardText = SHORT_TEXT) {
  return calculateCrewGrid(Array(memberCount).fill(cardText), area);
}

describe('calculateCrewGrid', () => {
  it.each([1, 2, 5, 9])('shows %i members at once on a tablet', memberCount => {
    expect(calculateGrid(memberCount, LANDSCAPE_AREA).groupCount).toBe(1);
  });

  it('divides 30 members into equal groups', () => {
    expect(calculateGrid(30, LANDSCAPE_AREA)).toMatchObject({
      groupCount: 2,
      groupSize: 15,
    });
  });

  it('stacks two members with long text in portrait', () => {
    const {grid} = calculateGrid(2, PORTRAIT_AREA, {
      name: 'Sample Crew Member With The Longest Name',
      position: 'Senior Cabin Services Director',
    });

    expect(grid.columnCount).toBe(1);
  });

  it('returns no negative photo size for an area without height', () => {
    expect(calculateGrid(1, {width: 1066, height: 0}).grid.photoSize).toBe(0);
  });

  it('fits any area with the whole text on every card', () => {
    const memberCounts = fc.integer({min: 1, max: 30});
    const areas = fc.record({
      width: fc.integer({min: 280, max: 1300}),
      height: fc.integer({min: 300, max: 1300}),
    });
    const cardTexts = fc.constantFrom(SHORT_TEXT, LONGEST_TEXT);

    fc.assert(
      fc.property(
        memberCounts,
        areas,
        cardTexts,
        (memberCount, area, cardText) => {
          const {grid, groupSize} = calculateGrid(memberCount, area, cardText);
          const rowCount = Math.ceil(groupSize / grid.columnCount);
          const cardHeight =
            grid.photoSize +
            calculateCardLayout(cardText, grid.cardWidth).heightWithoutPhoto;

          expect(
            grid.columnCount * (grid.cardWidth + CREW_CARD_GAP_PT) -
              CREW_CARD_GAP_PT,
          ).toBeLessThanOrEqual(area.width);
          expect(
            rowCount * (cardHeight + CREW_CARD_GAP_PT) - CREW_CARD_GAP_PT,
          ).toBeLessThanOrEqual(area.height);
        },
      ),
      {seed: 1},
    );
  });
});
