import type {Position} from '@/models/Position';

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
import {visitFeatures} from '../pack/visitFeatures';
import {convertToDirection, type Direction} from '../sphere';
import {GLOBE_LAYERS, LIGHT_LAYER, type LightProperties} from '../tileSchema';
import type {RouteViewport} from './RouteViewport';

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

/** The lights on screen, from the tiles that the basemap has already loaded. */
export async function loadCityLights(
  source: MapSource,
  viewport: RouteViewport,
  onError?: ErrorListener,
): Promise<CityLight[]> {
  const lights: CityLight[] = [];

  function addLights({properties, parts}: TileFeature, layer: LightLayer) {
    const brightness = Number(properties.brightness);
    const {coordinates} = parts[0];
    for (let index = 0; index < coordinates.length; index += 2) {
      const vertex = {x: coordinates[index], y: coordinates[index + 1]};
      const position = layer.getPosition(vertex);
      const point = viewport.projection.project(position);
      if (point && containsPoint(viewport.area, point)) {
        lights.push({
          brightness,
          point,
          direction: convertToDirection(position),
        });
      }
    }
  }

  for (const layer of await loadLightLayers(source, viewport, onError)) {
    await visitFeatures(
      layer.tile,
      layer.name,
      feature => addLights(feature, layer),
      onError,
    );
  }
  return lights;
}
