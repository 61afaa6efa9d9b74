import {geoAzimuthalEquidistant} from 'd3-geo';

import type {Position} from '@/models/Position';
import {clampValue} from '@/utils/clampValue';
import {EARTH_RADIUS_NM, RADIANS_PER_DEGREE} from '@/utils/geo';

import type {Point} from '../geometry';
import {
  calculateParallelLengthNm,
  convertFromMercator,
  convertToMercator,
} from '../mercator';
import {OVERLAY_TILE_GRID, type TileGrid} from '../tileGrid';
import {MAX_TILE_ZOOM, TILE_SIZE_PT} from '../tileSchema';

/** Each display tile is one bitmap on the phone. */
const MAX_DISPLAY_TILE_SIZE_PX = 1024;
/** Tiles may be drawn this many zoom levels smaller than their design size. */
const DEFAULT_UNDERZOOM = 0.25;

/** Maps the Earth onto a plane that is measured in points. */
export interface Projection {
  /** Null for a position that the projection cannot show. */
  project(position: Position): Point | null;
  /** The scale at the projection's centre. */
  pointsPerNm: number;
}

export interface FlatProjection extends Projection {
  project(position: Position): Point;
  unproject(point: Point): Position;
  center: Position;
  tileGrid: TileGrid;
  /** Null for the polar projection, which has no tiles. */
  mercator: {
    /** The cells of `tileGrid` are the Mercator tiles of this zoom. */
    displayZoom: number;
    /** The zoom of the pack's tiles that the cells are cut from. */
    sourceZoom: number;
    /** Labels with a greater `minZoom` are left out. */
    labelZoom: number;
  } | null;
}

interface MercatorOptions {
  center: Position;
  /** Where `center` lies on the plane. */
  centerPoint: Point;
  /** Rounded down so that display tiles have a whole size. */
  worldSizePt: number;
  pixelRatio: number;
  underzoom?: number;
}

export function createMercatorProjection({
  center,
  centerPoint,
  worldSizePt: requestedSizePt,
  pixelRatio,
  underzoom = DEFAULT_UNDERZOOM,
}: MercatorOptions): FlatProjection {
  const viewZoom = Math.log2(requestedSizePt / TILE_SIZE_PT);
  const sourceZoom = clampValue(
    Math.floor(viewZoom + underzoom),
    0,
    MAX_TILE_ZOOM,
  );
  const maxTileSizePt = Math.min(
    TILE_SIZE_PT,
    MAX_DISPLAY_TILE_SIZE_PX / pixelRatio,
  );
  const displayZoom = Math.max(
    sourceZoom,
    Math.ceil(Math.log2(requestedSizePt / maxTileSizePt)),
  );
  const sizePt = Math.floor(requestedSizePt / 2 ** displayZoom);
  const worldSizePt = sizePt * 2 ** displayZoom;
  const mercatorCenter = convertToMercator(center);
  const origin = {
    x: Math.round(centerPoint.x - mercatorCenter.x * worldSizePt),
    y: Math.round(centerPoint.y - mercatorCenter.y * worldSizePt),
  };

  return {
    center,
    pointsPerNm: worldSizePt / calculateParallelLengthNm(center.lat),
    tileGrid: {origin, sizePt},
    mercator: {
      displayZoom,
      sourceZoom,
      labelZoom: sourceZoom === MAX_TILE_ZOOM ? Infinity : viewZoom,
    },
    project(position) {
      const {x, y} = convertToMercator(position, center.lon);
      return {x: origin.x + x * worldSizePt, y: origin.y + y * worldSizePt};
    },
    unproject: ({x, y}) =>
      convertFromMercator({
        x: (x - origin.x) / worldSizePt,
        y: (y - origin.y) / worldSizePt,
      }),
  };
}

/** For latitudes beyond Mercator's. `center` lies at `centerPoint`, with north up. */
export function createPolarProjection(
  center: Position,
  centerPoint: Point,
  pointsPerNm: number,
): FlatProjection {
  const azimuthal = geoAzimuthalEquidistant()
    .rotate([-center.lon, -center.lat])
    .scale(pointsPerNm * EARTH_RADIUS_NM)
    .translate([centerPoint.x, centerPoint.y]);

  return {
    center,
    pointsPerNm,
    tileGrid: OVERLAY_TILE_GRID,
    mercator: null,
    project({lat, lon}) {
      const [x, y] = azimuthal([lon, lat]) ?? [0, 0];
      return {x, y};
    },
    unproject({x, y}) {
      const [lon, lat] = azimuthal.invert?.([x, y]) ?? [0, 0];
      return {lat, lon};
    },
  };
}

const PROBE_DISTANCE_NM = 0.1;

/** The plane's vector for one NM from `position` along `bearingDeg`; zero where it is not shown. */
function projectUnitVector(
  {project}: Projection,
  position: Position,
  bearingDeg: number,
): Point {
  const stepDeg = PROBE_DISTANCE_NM / EARTH_RADIUS_NM / RADIANS_PER_DEGREE;
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const lonScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const from = project(position);
  const to = project({
    lat: position.lat + stepDeg * Math.cos(bearingRad),
    lon: position.lon + (stepDeg * Math.sin(bearingRad)) / lonScale,
  });
  if (!from || !to) {
    return {x: 0, y: 0};
  }
  return {
    x: (to.x - from.x) / PROBE_DISTANCE_NM,
    y: (to.y - from.y) / PROBE_DISTANCE_NM,
  };
}

/** Converts a true bearing at `position` to degrees clockwise from the plane's top. */
export function projectBearingDeg(
  projection: Projection,
  position: Position,
  bearingDeg: number,
): number {
  const {x, y} = projectUnitVector(projection, position, bearingDeg);
  return Math.atan2(x, -y) / RADIANS_PER_DEGREE;
}

export function measurePointsPerNm(
  projection: Projection,
  position: Position,
): number {
  const {x, y} = projectUnitVector(projection, position, 0);
  return Math.hypot(x, y);
}
