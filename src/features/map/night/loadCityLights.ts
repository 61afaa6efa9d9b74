import type {Position} from '@/models/Position';
import {yieldToEventLoop} from '@/utils/yieldToEventLoop';

import {getBoundingBox} from '../basemap/loadScene';
import {containsPoint, type Point} from '../geometry';
import {convertFromGlobeUnits, loadGlobeTile} from '../globe/globeTile';
import type {
  ErrorListener,
  MapSource,
  MapTile,
  TileFeature,
} from '../pack/MapSource';
import {convertFromTileUnits} from '../pack/tileAddress';
import {loadFeatures} from '../pack/visitFeatures';
import {convertToDirection, type Direction} from '../sphere';
import {GLOBE_LAYERS, LIGHT_LAYER, type LightProperties} from '../tileSchema';
import type {RouteViewport} from './RouteViewport';

const LIGHTS_PER_TASK = 2000;

export interface CityLight extends LightProperties {
  point: Point;
  direction: Direction;
}

interface LightLayer {
  tile: MapTile;
  name: string;
  getPosition: (vertex: Point) => Position;
}

async function loadLightLayers(
  source: MapSource,
  {projection, area}: RouteViewport,
  onError?: ErrorListener,
): Promise<LightLayer[]> {
  if ('disc' in projection) {
    const tile = await loadGlobeTile(source, onError);
    return tile
      ? [{tile, name: GLOBE_LAYERS.lights, getPosition: convertFromGlobeUnits}]
      : [];
  }
  if (!projection.mercator) {
    return [];
  }
  const {displayZoom, sourceZoom} = projection.mercator;
  const bbox = getBoundingBox({projection, area}, displayZoom);
  const tiles = await source.getTiles(bbox, sourceZoom, onError);
  return tiles.map(tile => ({
    tile,
    name: LIGHT_LAYER,
    getPosition: vertex => convertFromTileUnits(vertex, tile.address),
  }));
}

async function projectLights(
  {properties, parts}: TileFeature,
  {getPosition}: LightLayer,
  {projection, area}: RouteViewport,
): Promise<CityLight[]> {
  const brightness = Number(properties.brightness);
  const lights: CityLight[] = [];
  for (const {coordinates} of parts) {
    for (let index = 0; index < coordinates.length; index += 2) {
      if (index % (2 * LIGHTS_PER_TASK) === 0) {
        await yieldToEventLoop();
      }
      const vertex = {x: coordinates[index], y: coordinates[index + 1]};
      const position = getPosition(vertex);
      const point = projection.project(position);
      if (point && containsPoint(area, point)) {
        const direction = convertToDirection(position);
        lights.push({brightness, point, direction});
      }
    }
  }
  return lights;
}

/** The lights on screen, from the tiles that the basemap has already loaded. */
export async function loadCityLights(
  source: MapSource,
  viewport: RouteViewport,
  onError?: ErrorListener,
): Promise<CityLight[]> {
  const lights: CityLight[][] = [];
  for (const layer of await loadLightLayers(source, viewport, onError)) {
    for (const feature of await loadFeatures(layer.tile, layer.name, onError)) {
      lights.push(await projectLights(feature, layer, viewport));
    }
  }
  return lights.flat();
}
