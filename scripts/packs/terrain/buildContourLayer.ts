import {CONTOUR_LAYER, MAX_TILE_ZOOM} from '@/features/map/tileSchema';

import {clipPaths} from '../geometry/clipPaths';
import {roundPath} from '../geometry/path';
import type {TileLayer} from '../tiles/encodeLayers';
import {BUFFERED_TILE_BOUNDS} from '../tiles/generalizePaths';
import type {Terrain} from './sampleTerrain';
import {traceBands} from './traceBands';

// Together these make a level 50 m high at 100 m, and 190 m high at 3,000 m.
const ROOT_METERS_PER_LEVEL = 3.01;
const METERS_PER_LEVEL = 450;

const CLOSE_DETAIL = {interval: 1, tolerance: 1.3, minRingArea: 1500};
const OVERVIEW_DETAIL = {interval: 1.6, tolerance: 3.5, minRingArea: 2000};

function convertToLevels(heights: Float32Array): Float32Array {
  const levels = new Float32Array(heights.length);
  for (let index = 0; index < heights.length; index++) {
    const height = heights[index];
    levels[index] =
      height / ROOT_METERS_PER_LEVEL + (height * height) / METERS_PER_LEVEL;
  }
  return levels;
}

export function buildContourLayer(
  {grid, heights}: Terrain,
  zoom: number,
): TileLayer {
  const levels = convertToLevels(heights);
  const detail = zoom === MAX_TILE_ZOOM ? CLOSE_DETAIL : OVERVIEW_DETAIL;
  const rings = traceBands(levels, grid, detail).flatMap(band => band.rings);
  const paths = clipPaths(rings, 'line', BUFFERED_TILE_BOUNDS)
    .map(roundPath)
    .filter(path => path.length > 2);
  return {name: CONTOUR_LAYER, features: [{type: 'line', paths}]};
}
