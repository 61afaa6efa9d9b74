import type {Position} from '@/models/Position';

import {containsPoint, type Point} from '../geometry';
import {convertToGlobeUnits} from '../globe/globeTile';
import type {GeometryPart, MapTile, TileFeature} from '../pack/MapSource';
import {convertToTileUnits} from '../pack/tileAddress';
import {OCEAN_LAYER, TILE_EXTENT, type AreaProperties} from '../tileSchema';

const TILE_BOUNDS = {x: 0, y: 0, width: TILE_EXTENT, height: TILE_EXTENT};

/** Casts a ray to the right and counts the edges that it crosses. */
function isInsideRing({coordinates}: GeometryPart, {x, y}: Point): boolean {
  let isInside = false;
  let [fromX, fromY] = coordinates.subarray(-2);
  for (let index = 0; index < coordinates.length; index += 2) {
    const toX = coordinates[index];
    const toY = coordinates[index + 1];
    const spansRay = fromY > y ? toY <= y : toY > y;
    if (spansRay && x < fromX + ((toX - fromX) * (y - fromY)) / (toY - fromY)) {
      isInside = !isInside;
    }
    fromX = toX;
    fromY = toY;
  }
  return isInside;
}

function isInsidePolygon({parts}: TileFeature, point: Point): boolean {
  const enclosingRings = parts.filter(
    part => containsPoint(part.bounds, point) && isInsideRing(part, point),
  );
  return enclosingRings.length % 2 === 1;
}

/** False where no tile covers `position`, as at the poles. */
export function isKnownLand(
  tiles: readonly MapTile[],
  position: Position,
): boolean {
  for (const tile of tiles) {
    const point = convertToTileUnits(position, tile.address);
    if (containsPoint(TILE_BOUNDS, point)) {
      const oceans = tile.getFeatures(OCEAN_LAYER);
      return !oceans.some(ocean => isInsidePolygon(ocean, point));
    }
  }
  return false;
}

/** The name of the first of `areas`, which are in globe units, that contains `position`. */
export function findAreaName(
  areas: readonly TileFeature[],
  position: Position,
): AreaProperties['name'] | null {
  const point = convertToGlobeUnits(position);
  const area = areas.find(candidate => isInsidePolygon(candidate, point));
  return area ? String(area.properties.name) : null;
}
