import {bisectRight, greatest, groups, range, sum} from 'd3-array';

import {
  LIGHT_LAYER,
  MAX_TILE_ZOOM,
  type LightProperties,
} from '@/features/map/tileSchema';
import type {Position} from '@/models/Position';

import type {TileLayer} from '../tiles/encodeLayers';
import {groupPointsByTile} from './groupPointsByTile';
import type {Label} from './label';

/** The population of a cluster at which each brightness starts. */
const BRIGHTNESS_POPULATIONS = [0, 150_000, 700_000, 3_000_000];
const CLUSTERS_PER_TILE_WIDTH = 128;
const MIN_POPULATION_PER_CLUSTER_DEG = 80_000;

/** Merges the cities of each grid cell into one light, at the largest of them. */
export function clusterLights(
  labels: Label[],
  cellSizeDeg: number,
): (Position & LightProperties)[] {
  const columnCount = Math.ceil(360 / cellSizeDeg);
  const getPopulation = ({details}: Label) =>
    details.kind === 'city' ? details.population : 0;
  return groups(
    labels,
    ({lat, lon}) =>
      Math.floor(lat / cellSizeDeg) * columnCount +
      Math.floor(lon / cellSizeDeg),
  ).flatMap(([, cities]) => {
    const population = sum(cities, getPopulation);
    const largest = greatest(cities, getPopulation);
    return largest && population >= MIN_POPULATION_PER_CLUSTER_DEG * cellSizeDeg
      ? [
          {
            lat: largest.lat,
            lon: largest.lon,
            brightness: bisectRight(BRIGHTNESS_POPULATIONS, population),
          },
        ]
      : [];
  });
}

/** Returns the light layer of every tile that has one, by PMTiles tile id. */
export function buildLightLayers(cityLabels: Label[]): Map<number, TileLayer> {
  const layers = new Map<number, TileLayer>();
  for (const zoom of range(MAX_TILE_ZOOM + 1)) {
    const lights = clusterLights(
      cityLabels,
      360 / 2 ** zoom / CLUSTERS_PER_TILE_WIDTH,
    );
    for (const [tileId, tilePoints] of groupPointsByTile(lights, zoom)) {
      layers.set(tileId, {
        name: LIGHT_LAYER,
        features: groups(tilePoints, ({source}) => source.brightness).map(
          ([brightness, points]) => ({
            type: 'point',
            paths: [points.flatMap(({x, y}) => [x, y])],
            properties: {brightness},
          }),
        ),
      });
    }
  }
  return layers;
}
