/** Sizes are in points. */
export const CARD_GAP = 16;
export const LINE_HEIGHT_RATIO = 1.25;
export const MAX_TEXT_LINE_COUNT = 2;
const MAX_CARD_WIDTH = 420;
const MIN_CARD_WIDTH = 124;
const MIN_PHOTO_SIZE = 40;
const MIN_FONT_SIZE = 16;
const RATIOS_TO_CARD_WIDTH = {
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

interface Area {
  width: number;
  height: number;
}

/** Chooses the grid with the largest photos. It overflows `area` only at the minimum photo size. */
export function calculateCrewGrid(memberCount: number, area: Area): CrewGrid {
  let bestGrid = createGrid(1, memberCount, area);
  for (let rowCount = memberCount - 1; rowCount >= 1; rowCount--) {
    const grid = createGrid(Math.ceil(memberCount / rowCount), rowCount, area);
    if (
      grid.cardWidth >= MIN_CARD_WIDTH &&
      grid.photoSize >= bestGrid.photoSize
    ) {
      bestGrid = grid;
    }
  }
  return {...bestGrid, photoSize: Math.max(MIN_PHOTO_SIZE, bestGrid.photoSize)};
}

function createGrid(
  columnCount: number,
  rowCount: number,
  area: Area,
): CrewGrid {
  const ratios = RATIOS_TO_CARD_WIDTH;
  const cardHeight = divideLength(area.height, rowCount);
  const cardWidth = Math.min(
    divideLength(area.width, columnCount),
    MAX_CARD_WIDTH,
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
