import type {DisplayTile} from './DisplayTile';
import {
  createCenteredRect,
  intersectsRect,
  uniteRects,
  type Point,
  type Rect,
  type Segment,
} from './geometry';
import {listGridCells, OVERLAY_TILE_GRID} from './tileGrid';
import type {PaintRule} from './tileSchema';

const MAX_LINE_WIDTH_PT = 10;

/** SVG path data in plane coordinates, by the key of an overlay cell. */
export type CellPaths = ReadonlyMap<string, string>;

function formatPoint({x, y}: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function getSegmentBounds([from, to]: Segment): Rect {
  return uniteRects(
    createCenteredRect(from, MAX_LINE_WIDTH_PT),
    createCenteredRect(to, MAX_LINE_WIDTH_PT),
  );
}

export function appendSegments(
  paths: CellPaths,
  segments: readonly Segment[],
): CellPaths {
  const nextPaths = new Map(paths);
  for (const segment of segments) {
    const [from, to] = segment.map(formatPoint);
    const cells = listGridCells(getSegmentBounds(segment), OVERLAY_TILE_GRID);
    for (const {key} of cells) {
      const data = nextPaths.get(key) ?? '';
      const moveTo = data.endsWith(`L${from}`) ? '' : `M${from}`;
      nextPaths.set(key, `${data}${moveTo}L${to}`);
    }
  }
  return nextPaths;
}

export function filterSegments(
  segments: readonly Segment[],
  area: Rect,
): Segment[] {
  return segments.filter(segment =>
    intersectsRect(area, getSegmentBounds(segment)),
  );
}

/** One transparent tile for each cell of `area` that a line crosses. */
export function buildLineTiles(
  paths: CellPaths,
  area: Rect,
  rules: readonly PaintRule[],
): DisplayTile[] {
  return listGridCells(area, OVERLAY_TILE_GRID).flatMap(({key, bounds}) => {
    const data = paths.get(key);
    return data
      ? {
          key,
          bounds,
          viewBox: bounds,
          shapes: rules.map(rule => ({rule, data})),
        }
      : [];
  });
}
