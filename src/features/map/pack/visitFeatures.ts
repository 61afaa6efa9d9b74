import {sum} from 'd3-array';

import {yieldToEventLoop} from '@/utils/yieldToEventLoop';

import type {ErrorListener, MapTile, TileFeature} from './MapSource';

/** Work is counted in vertices. A feature's properties cost as much as `FEATURE_COST` of them. */
const MAX_TASK_COST = 8000;
const FEATURE_COST = 30;

/**
 * Decodes and visits a large layer over several tasks. A malformed feature ends
 * the visit and is reported to `onError`.
 */
export async function visitFeatures(
  tile: MapTile,
  layerName: string,
  visit: (feature: TileFeature) => void,
  onError?: ErrorListener,
): Promise<void> {
  let taskCost = Infinity;
  try {
    for (const feature of tile.readFeatures(layerName)) {
      if (taskCost >= MAX_TASK_COST) {
        await yieldToEventLoop();
        taskCost = 0;
      }
      visit(feature);
      taskCost +=
        FEATURE_COST + sum(feature.parts, part => part.coordinates.length / 2);
    }
  } catch (error) {
    onError?.(error);
  }
}

export async function loadFeatures(
  tile: MapTile,
  layerName: string,
  onError?: ErrorListener,
): Promise<TileFeature[]> {
  const features: TileFeature[] = [];
  await visitFeatures(
    tile,
    layerName,
    feature => features.push(feature),
    onError,
  );
  return features;
}
