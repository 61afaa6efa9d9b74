import type {Size} from '../map/geometry';

/** Sizes are in points. */
export const CARD_GAP = 16;
export const LINE_HEIGHT_RATIO = 1.25;
export const MAX_TEXT_LINE_COUNT = 2;
const MAX_CARD_WIDTH = 420;
const MIN_CARD_WIDTH = 124;
const MIN_PHOTO_SIZE = 80;
const MIN_FONT_SIZE = 16;
const RATIOS_TO_CARD_WIDTH = {
  minHeight: 1.2,
  padding: 0.07,
  photo: 0.7,
  name: 0.088,
  position: 0.058,
};

export interface CrewGrid {
  columnCount: number;
  cardWidth: number;
  padding: number;
  photoSize: number;
  nameFontSize: number;
  positionFontSize: number;
}

/** Divides a crew into the fewest groups that each fit `area`, to be shown in turn. */
export function calculateCrewGrid(memberCount: number, area: Size) {
  for (let groupCount = 1; ; groupCount++) {
    const groupSize = Math.max(1, Math.ceil(memberCount / groupCount));
    const grid = findLargestGrid(groupSize, area);
    if (grid.photoSize >= MIN_PHOTO_SIZE || groupSize === 1) {
      return {grid, groupCount, groupSize};
    }
  }
}

function findLargestGrid(cardCount: number, area: Size): CrewGrid {
  let bestGrid = createGrid(1, cardCount, area);
  for (let rowCount = cardCount - 1; rowCount >= 1; rowCount--) {
    const grid = createGrid(Math.ceil(cardCount / rowCount), rowCount, area);
    if (
      grid.cardWidth >= MIN_CARD_WIDTH &&
      grid.photoSize >= bestGrid.photoSize
    ) {
      bestGrid = grid;
    }
  }
  return bestGrid;
}

function createGrid(
  columnCount: number,
  rowCount: number,
  area: Size,
): CrewGrid {
  const ratios = RATIOS_TO_CARD_WIDTH;
  const cardHeight = divideLength(area.height, rowCount);
  const cardWidth = Math.min(
    divideLength(area.width, columnCount),
    MAX_CARD_WIDTH,
    Math.floor(cardHeight / ratios.minHeight),
  );
  const padding = Math.round(cardWidth * ratios.padding);
  const nameFontSize = Math.max(MIN_FONT_SIZE, cardWidth * ratios.name);
  const positionFontSize = Math.max(MIN_FONT_SIZE, cardWidth * ratios.position);
  const textHeight =
    (nameFontSize + positionFontSize) * LINE_HEIGHT_RATIO * MAX_TEXT_LINE_COUNT;
  // The padding is above the photo, below it and below the text.
  const photoSize = Math.floor(
    Math.min(cardWidth * ratios.photo, cardHeight - textHeight - 3 * padding),
  );
  return {
    columnCount,
    cardWidth,
    padding,
    photoSize,
    nameFontSize,
    positionFontSize,
  };
}

function divideLength(length: number, cardCount: number): number {
  return Math.floor((length - CARD_GAP * (cardCount - 1)) / cardCount);
}
