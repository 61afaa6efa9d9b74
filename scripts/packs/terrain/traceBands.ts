import {sort} from 'd3-array';

import {IMAGE_BUFFER, TILE_EXTENT} from '@/features/map/tileSchema';

import {
  calculateSignedArea,
  createRectangleRing,
  roundPath,
  transformPath,
  type Path,
} from '../geometry/path';
import {simplifyPath} from '../geometry/simplifyPath';
import {smoothPath} from '../geometry/smoothPath';
import {cropGrid} from '../raster/gridFilters';
import {traceContours} from '../raster/traceContours';
import type {Generalization} from '../tiles/generalizePaths';
import {SOURCE_BUFFER, type TileGrid} from './tileGrid';

/** The area where a grid is at least `(index - 0.5) * interval`. */
export interface Band {
  index: number;
  rings: Path[];
}

/** Encloses the tile, far enough out that its outline is never drawn. */
const OUTER_RING = createRectangleRing({
  minX: -SOURCE_BUFFER,
  minY: -SOURCE_BUFFER,
  maxX: TILE_EXTENT + SOURCE_BUFFER,
  maxY: TILE_EXTENT + SOURCE_BUFFER,
});

/** Lowers the outermost cells to the grid's minimum, which closes every contour. */
function lowerBorder(values: Float32Array): void {
  const size = Math.sqrt(values.length);
  let minValue = Infinity;
  for (let index = 0; index < values.length; index++) {
    if (values[index] < minValue) {
      minValue = values[index];
    }
  }
  values.fill(minValue, 0, size).fill(minValue, -size);
  for (let index = size; index < values.length; index += size) {
    values[index - 1] = minValue;
    values[index] = minValue;
  }
}

/** Returns nested bands in tile units. The first one covers the whole tile. */
export function traceBands(
  values: Float32Array,
  {cellSize, imageMargin}: TileGrid,
  {interval, tolerance, minRingArea}: Generalization & {interval: number},
): Band[] {
  const bordered = cropGrid(values, imageMargin - 1);
  lowerBorder(bordered);
  const origin = -IMAGE_BUFFER - cellSize / 2;
  const bands = [...traceContours(bordered, interval)].map(
    ([index, contours]) => ({
      index,
      rings: contours
        .map(contour => transformPath(contour, cellSize, origin, origin))
        .filter(ring => Math.abs(calculateSignedArea(ring)) >= minRingArea)
        .map(ring =>
          roundPath(simplifyPath(smoothPath(ring, cellSize), tolerance)),
        ),
    }),
  );
  const baseBand = {
    index: Math.round(bordered[0] / interval),
    rings: [OUTER_RING],
  };
  return [baseBand, ...sort(bands, ({index}) => index)];
}
