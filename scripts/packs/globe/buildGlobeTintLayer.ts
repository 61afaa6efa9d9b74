import {cross, range} from 'd3-array';

import {convertToGlobeUnits} from '@/features/map/globe/globeTile';
import {GLOBE_LAYERS} from '@/features/map/tileSchema';

import type {RasterSources} from '../sources/readRasterSources';
import type {VectorSource} from '../sources/readVectorSources';
import type {TileFeature, TileLayer} from '../tiles/encodeLayers';
import {COAST_LAND_FRACTION, GLOBE_TINTS} from './globeTints';
import {rasterizeLandMask} from './rasterizeLandMask';
import {CELL_SIZE_DEG, sampleGlobeCell} from './sampleGlobeCell';
import {traceGlobeTint} from './traceGlobeTint';

export function buildGlobeTintLayer(
  rasters: RasterSources,
  vectors: VectorSource[],
): TileLayer {
  const landMask = rasterizeLandMask(vectors);
  const featuresByTint = GLOBE_TINTS.map((): TileFeature[] => []);
  for (const [lon, lat] of cross(
    range(-180, 180, CELL_SIZE_DEG),
    range(90, -90, -CELL_SIZE_DEG),
  )) {
    const samples = sampleGlobeCell(lon, lat, landMask, rasters);
    const hasLand = samples.some(({land}) => land > COAST_LAND_FRACTION);
    GLOBE_TINTS.forEach((tint, index) => {
      if (hasLand || tint.surface !== 'land') {
        featuresByTint[index].push({
          type: 'polygon',
          paths: traceGlobeTint(tint, samples, convertToGlobeUnits({lat, lon})),
          properties: {color: tint.color, opacity: tint.opacity},
        });
      }
    });
  }
  return {name: GLOBE_LAYERS.tints, features: featuresByTint.flat()};
}
