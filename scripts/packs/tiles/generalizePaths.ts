import {TILE_BUFFER, TILE_EXTENT} from '@/features/map/tileSchema';

import {clipPaths} from '../geometry/clipPaths';
import {
  calculateSignedArea,
  roundPath,
  type Bounds,
  type Path,
  type PathType,
} from '../geometry/path';
import {simplifyPath} from '../geometry/simplifyPath';

export const BUFFERED_TILE_BOUNDS: Bounds = {
  minX: -TILE_BUFFER,
  minY: -TILE_BUFFER,
  maxX: TILE_EXTENT + TILE_BUFFER,
  maxY: TILE_EXTENT + TILE_BUFFER,
};

/** In tile units. */
export interface Generalization {
  tolerance: number;
  minRingArea: number;
}

/** Clips paths in tile units to the tile, then simplifies and rounds them. */
export function generalizePaths(
  paths: Path[],
  type: PathType,
  {tolerance, minRingArea}: Generalization,
): Path[] {
  const isVisible = (path: Path) =>
    type === 'line'
      ? path.length > 2
      : Math.abs(calculateSignedArea(path)) >= minRingArea;
  return clipPaths(paths.filter(isVisible), type, BUFFERED_TILE_BOUNDS)
    .map(path => roundPath(simplifyPath(path, tolerance)))
    .filter(isVisible);
}
