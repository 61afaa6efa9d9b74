import {groups} from 'd3-array';

import {convertToMercator} from '@/features/map/mercator';
import {MAX_TILE_ZOOM} from '@/features/map/tileSchema';
import {calculateDistanceNm} from '@/utils/geo';

import {readRunways, type RunwayRow} from '../../airports/readAirportDatabase';
import {convertGeometry} from '../geometry/convertGeometry';
import type {PathType} from '../geometry/path';
import {createPathStore, type PathStore} from '../geometry/pathStore';
import {readExtract, type ExtractFeature} from './dataFiles';
import {readLakes} from './readLakes';
import {readLandRings} from './readLandRings';

export type VectorLayerName =
  | 'land'
  | 'lakes'
  | 'glaciers'
  | 'urbanAreas'
  | 'rivers'
  | 'streams'
  | 'majorRoads'
  | 'minorRoads'
  | 'countryBorders'
  | 'stateBorders'
  | 'runways';

/** The part of a layer that one zoom range shows, in world coordinates. */
export interface VectorSource {
  layer: VectorLayerName;
  minZoom: number;
  maxZoom: number;
  store: PathStore;
}

/** The overview rivers end where the detailed ones start. */
const MAX_OVERVIEW_RIVER_ZOOM = 6;
/** Anything longer has a misplaced end. */
const MAX_RUNWAY_LENGTH_NM = 3;

function createSources(
  extract: ExtractFeature[],
  layer: VectorLayerName,
  type: PathType,
  maxZoom = MAX_TILE_ZOOM,
): VectorSource[] {
  const featuresByZoom = groups(extract, ({properties}) => properties.minZoom);
  return featuresByZoom.map(([minZoom, features]) => {
    const paths = features.flatMap(({geometry}) =>
      convertGeometry(geometry, convertToMercator),
    );
    return {layer, minZoom, maxZoom, store: createPathStore(paths, type)};
  });
}

function createRunwaySource(runways: RunwayRow[]): VectorSource {
  const paths = runways
    .map(({startLat, startLon, endLat, endLon}) => [
      {lat: startLat, lon: startLon},
      {lat: endLat, lon: endLon},
    ])
    .filter(
      ([start, end]) => calculateDistanceNm(start, end) <= MAX_RUNWAY_LENGTH_NM,
    )
    .map(ends =>
      ends.map(end => convertToMercator(end)).flatMap(({x, y}) => [x, y]),
    );
  return {
    layer: 'runways',
    minZoom: MAX_TILE_ZOOM,
    maxZoom: MAX_TILE_ZOOM,
    store: createPathStore(paths, 'line'),
  };
}

export async function readVectorSources(): Promise<VectorSource[]> {
  const runways = await readRunways();
  return [
    {
      layer: 'land',
      minZoom: 0,
      maxZoom: MAX_TILE_ZOOM,
      store: createPathStore(readLandRings(), 'polygon'),
    },
    ...createSources(readLakes(), 'lakes', 'polygon'),
    ...createSources(readExtract('glaciers'), 'glaciers', 'polygon'),
    ...createSources(readExtract('urban-areas'), 'urbanAreas', 'polygon'),
    ...createSources(
      readExtract('overview-rivers'),
      'streams',
      'line',
      MAX_OVERVIEW_RIVER_ZOOM,
    ),
    ...createSources(readExtract('rivers'), 'rivers', 'line'),
    ...createSources(readExtract('streams'), 'streams', 'line'),
    ...createSources(readExtract('major-roads'), 'majorRoads', 'line'),
    ...createSources(readExtract('minor-roads'), 'minorRoads', 'line'),
    ...createSources(readExtract('country-borders'), 'countryBorders', 'line'),
    ...createSources(readExtract('state-borders'), 'stateBorders', 'line'),
    createRunwaySource(runways),
  ];
}
