import {clampValue} from '@/utils/clampValue';

import type {Size} from '../map/geometry';
import {calculateCardLayout, type CardText} from './calculateCardLayout';

/** Sizes are in points. */
export const CREW_CARD_GAP_PT = 16;
const MAX_CARD_WIDTH = 520;
const MIN_CARD_WIDTH = 124;
const MIN_PHOTO_SIZE = 80;
const MAX_CARD_ASPECT_RATIO = 0.9;
const MAX_PHOTO_TO_CARD_WIDTH_RATIO = 0.7;

export interface CrewGrid {
  columnCount: number;
  cardWidth: number;
  photoSize: number;
}

/** Divides a crew into the fewest groups that each fit `area`, to be shown in turn. */
export function calculateCrewGrid(members: readonly CardText[], area: Size) {
  for (let groupCount = 1; ; groupCount++) {
    const groupSize = Math.max(1, Math.ceil(members.length / groupCount));
    const grid = findLargestGrid(members, groupSize, area);
    if (grid.photoSize >= MIN_PHOTO_SIZE || groupSize === 1) {
      return {grid, groupCount, groupSize};
    }
  }
}

/** Of two grids with equal scores, the one with fewer rows is preferred. */
function findLargestGrid(
  members: readonly CardText[],
  cardCount: number,
  area: Size,
): CrewGrid {
  let bestGrid = createGrid(members, 1, cardCount, area);
  for (let rowCount = cardCount - 1; rowCount >= 1; rowCount--) {
    const columnCount = Math.ceil(cardCount / rowCount);
    const hasEmptyRow = Math.ceil(cardCount / columnCount) < rowCount;
    if (hasEmptyRow || divideLength(area.width, columnCount) < MIN_CARD_WIDTH) {
      continue;
    }
    const grid = createGrid(members, columnCount, rowCount, area);
    if (scoreGrid(grid) >= scoreGrid(bestGrid)) {
      bestGrid = grid;
    }
  }
  return bestGrid;
}

/** The font sizes follow `cardWidth`, so the score weighs the text and the photo equally. */
function scoreGrid({cardWidth, photoSize}: CrewGrid): number {
  return cardWidth * photoSize;
}

/** Every photo takes the height that the longest text leaves. */
function createGrid(
  members: readonly CardText[],
  columnCount: number,
  rowCount: number,
  area: Size,
): CrewGrid {
  const cardHeight = divideLength(area.height, rowCount);
  const cardWidth = clampValue(
    Math.min(
      divideLength(area.width, columnCount),
      Math.floor(cardHeight * MAX_CARD_ASPECT_RATIO),
    ),
    MIN_CARD_WIDTH,
    MAX_CARD_WIDTH,
  );
  const freeHeights = members.map(
    member =>
      cardHeight - calculateCardLayout(member, cardWidth).heightWithoutPhoto,
  );
  const maxPhotoSize = cardWidth * MAX_PHOTO_TO_CARD_WIDTH_RATIO;
  const photoSize = Math.floor(
    clampValue(Math.min(...freeHeights), 0, maxPhotoSize),
  );
  return {columnCount, cardWidth, photoSize};
}

function divideLength(length: number, cardCount: number): number {
  return Math.floor((length - CREW_CARD_GAP_PT * (cardCount - 1)) / cardCount);
}
