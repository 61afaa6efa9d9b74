import {sum} from 'd3-array';

import {clampValue} from '@/utils/clampValue';

export interface RowDrag {
  fromIndex: number;
  toIndex: number;
  /** The vertical offset of each row, in points. */
  offsets: number[];
}

/** A row moves into the gap once the dragged row covers half of it. */
export function calculateRowDrag(
  rowHeights: number[],
  fromIndex: number,
  translationY: number,
): RowDrag {
  const dragOffset = clampValue(
    translationY,
    -sum(rowHeights.slice(0, fromIndex)),
    sum(rowHeights.slice(fromIndex + 1)),
  );
  const direction = dragOffset < 0 ? -1 : 1;
  const lastIndex = dragOffset < 0 ? 0 : rowHeights.length - 1;
  const offsets = rowHeights.map(() => 0);
  offsets[fromIndex] = dragOffset;

  let toIndex = fromIndex;
  let remainingDistance = Math.abs(dragOffset);
  while (
    toIndex !== lastIndex &&
    remainingDistance > rowHeights[toIndex + direction] / 2
  ) {
    toIndex += direction;
    remainingDistance -= rowHeights[toIndex];
    offsets[toIndex] = -direction * rowHeights[fromIndex];
  }
  return {fromIndex, toIndex, offsets};
}

/** -1 while the dragged row crosses the top of the viewport, 1 at its bottom, and otherwise 0. */
export function getScrollDirection(
  rowHeights: number[],
  {fromIndex, offsets}: RowDrag,
  scrollY: number,
  viewportHeight: number,
): -1 | 0 | 1 {
  const rowTop = sum(rowHeights.slice(0, fromIndex)) + offsets[fromIndex];
  if (rowTop < scrollY) {
    return -1;
  }
  return rowTop + rowHeights[fromIndex] > scrollY + viewportHeight ? 1 : 0;
}
