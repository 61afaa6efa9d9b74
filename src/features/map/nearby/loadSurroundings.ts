import type {BoundingBox, Position} from '@/models/Position';
import {
  calculateDistanceNm,
  EARTH_RADIUS_NM,
  RADIANS_PER_DEGREE,
  wrapAngleDeg,
} from '@/utils/geo';

import {loadGlobeTile} from '../globe/globeTile';
import type {MapLabel} from '../labels/MapLabel';
import type {
  ErrorListener,
  MapSource,
  MapTile,
  TileFeature,
} from '../pack/MapSource';
import {loadFeatures} from '../pack/visitFeatures';
import {GLOBE_LAYERS, MAX_TILE_ZOOM} from '../tileSchema';
import {isPolar} from '../viewport/closeViewport';
import {getProminence, MAX_SIGHT_RANGE_NM} from './getProminence';

/** Surroundings serve until the aircraft is this far from their centre. */
export const SURROUNDINGS_RADIUS_NM = 5;
/** Less than the close view's radius, so that these tiles are the ones that it has cached. */
const DETAIL_RADIUS_NM = 18;
/** Tiles of this zoom hold the labels that are prominent enough to be seen from afar. */
const OVERVIEW_ZOOM = 6;
const OVERVIEW_RADIUS_NM = MAX_SIGHT_RANGE_NM + SURROUNDINGS_RADIUS_NM;
/** Nearer to a pole, tiles cover so little ground that the overview would fill the cache. */
const MAX_OVERVIEW_LAT = 72;

/** The map data around `center` that the choice of a feature needs. */
export interface Surroundings {
  source: MapSource;
  center: Position;
  /** Peaks, landmarks, lakes and cities. */
  labels: readonly MapLabel[];
  /** Deepest first. */
  detailTiles: readonly MapTile[];
  /** The world's named seas in globe units, smallest first. */
  seas: readonly TileFeature[];
  /** In globe units. */
  countries: readonly TileFeature[];
}

function getBoxAround({lat, lon}: Position, radiusNm: number): BoundingBox {
  const latSpanDeg = radiusNm / EARTH_RADIUS_NM / RADIANS_PER_DEGREE;
  const lonSpanDeg = latSpanDeg / Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    wrapAngleDeg(lon - lonSpanDeg),
    lat - latSpanDeg,
    wrapAngleDeg(lon + lonSpanDeg),
    lat + latSpanDeg,
  ];
}

async function loadAreas(source: MapSource, onError?: ErrorListener) {
  const tile = await loadGlobeTile(source, onError);
  if (!tile) {
    return {seas: [], countries: []};
  }
  return {
    seas: await loadFeatures(tile, GLOBE_LAYERS.seas, onError),
    countries: await loadFeatures(tile, GLOBE_LAYERS.countries, onError),
  };
}

export async function loadSurroundings(
  source: MapSource,
  center: Position,
  previous: Surroundings | null,
  onError?: ErrorListener,
): Promise<Surroundings> {
  const loadTiles = (radiusNm: number, zoom: number) =>
    source.getTiles(getBoxAround(center, radiusNm), zoom, onError);
  const detailTiles = isPolar(center)
    ? []
    : await loadTiles(DETAIL_RADIUS_NM, MAX_TILE_ZOOM);
  const overviewTiles =
    Math.abs(center.lat) > MAX_OVERVIEW_LAT
      ? []
      : await loadTiles(OVERVIEW_RADIUS_NM, OVERVIEW_ZOOM);
  const {seas, countries} =
    previous?.source === source && previous.seas.length > 0
      ? previous
      : await loadAreas(source, onError);

  const labels = [...detailTiles, ...overviewTiles]
    .flatMap(tile => tile.labels)
    .filter(
      label =>
        getProminence(label) &&
        calculateDistanceNm(center, label.position) <= OVERVIEW_RADIUS_NM,
    );
  return {source, center, labels, detailTiles, seas, countries};
}
