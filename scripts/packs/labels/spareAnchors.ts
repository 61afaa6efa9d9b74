/**
 * A view often shows a country, a state or a sea without its main anchor. Spare
 * anchors stand wherever else its name fits. The renderer uses the first free one.
 */
import {cross, range} from 'd3-array';

import type {Point} from '@/features/map/geometry';
import {convertFromMercator} from '@/features/map/mercator';
import {MAX_TILE_ZOOM, TILE_SIZE_PT} from '@/features/map/tileSchema';
import {RADIANS_PER_DEGREE} from '@/utils/geo';

import type {AreaLookup} from './areaLookup';
import type {Anchor} from './buildLabelLayers';

/** The view zoom with the scale of a phone's globe at the equator. */
const GLOBE_ZOOM = 1.7;
const GLOBE_GRID_ZOOM = 2.1;

const COLUMN_SPACING_PT = 112;
const ROW_SPACING_PT = 56;
/** Beyond this zoom the anchors get no closer on the ground. */
const MAX_GRID_ZOOM = 5.3;
const HALF_CHARACTER_WIDTH_PT = 6;
/** A longer name is wrapped. */
const MAX_HALF_WIDTH_PT = 80;
const HALF_HEIGHT_PT = 16;
const SAMPLE_OFFSETS = cross([-1, -0.5, 0, 0.5, 1], [-1, 0, 1]);
/** The room around an anchor in multiples of its name's size, best first. */
const ROOM_RATIOS = [2, 1];
/** Spare anchors yield to the largest cities. */
const MIN_RANK = 280;

/** In Mercator coordinates. Every other row is shifted by half a column. */
function listGridPoints(worldSizePt: number): Point[] {
  return range(ROW_SPACING_PT / 2, worldSizePt, ROW_SPACING_PT).flatMap(
    (y, rowIndex) =>
      range(
        ((rowIndex % 2) * COLUMN_SPACING_PT) / 2,
        worldSizePt,
        COLUMN_SPACING_PT,
      ).map(x => ({x: x / worldSizePt, y: y / worldSizePt})),
  );
}

function createAnchor(
  point: Point,
  findArea: AreaLookup,
  zoom: number,
): Anchor | null {
  const label = findArea(point);
  if (!label) {
    return null;
  }
  const worldSizePt = TILE_SIZE_PT * 2 ** zoom;
  const halfWidthPt = Math.min(
    MAX_HALF_WIDTH_PT,
    HALF_CHARACTER_WIDTH_PT * label.name.length,
  );
  const roomIndex = ROOM_RATIOS.findIndex(ratio =>
    SAMPLE_OFFSETS.every(
      ([offsetX, offsetY]) =>
        findArea({
          x: point.x + (ratio * offsetX * halfWidthPt) / worldSizePt,
          y: point.y + (ratio * offsetY * HALF_HEIGHT_PT) / worldSizePt,
        }) === label,
    ),
  );
  if (roomIndex < 0) {
    return null;
  }
  const rank = Math.max(MIN_RANK, label.rank + 1) + roomIndex;
  return {
    ...convertFromMercator(point),
    properties: {...label, rank, minZoom: 0},
  };
}

/** The anchors whose name fits inside its area at view zoom `zoom`. */
export function listSpareAnchors(findArea: AreaLookup, zoom: number): Anchor[] {
  if (zoom === MAX_TILE_ZOOM) {
    return [];
  }
  const gridZoom = Math.min(zoom, MAX_GRID_ZOOM);
  return listGridPoints(TILE_SIZE_PT * 2 ** gridZoom).flatMap(
    point => createAnchor(point, findArea, zoom) ?? [],
  );
}

/** The anchors whose name fits inside its area on a phone's globe, which does not enlarge high latitudes. */
export function listGlobeAnchors(findArea: AreaLookup): Anchor[] {
  return listGridPoints(TILE_SIZE_PT * 2 ** GLOBE_GRID_ZOOM).flatMap(point => {
    const {lat} = convertFromMercator(point);
    const zoom = GLOBE_ZOOM + Math.log2(Math.cos(lat * RADIANS_PER_DEGREE));
    return createAnchor(point, findArea, zoom) ?? [];
  });
}
