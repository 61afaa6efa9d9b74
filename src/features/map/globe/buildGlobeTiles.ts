import {clampValue} from '@/utils/clampValue';
import {yieldToEventLoop} from '@/utils/yieldToEventLoop';

import {buildPathData} from '../basemap/buildPathData';
import type {DisplayTile, Shape} from '../DisplayTile';
import {expandRect, measureDistance, type Rect} from '../geometry';
import type {GeometryPart} from '../pack/MapSource';
import {listScreenCells} from '../tileGrid';
import type {PaintRule} from '../tileSchema';
import type {Disc} from './globeProjection';
import {ATMOSPHERE_RADIUS_RATIO} from './globeStyle';
import type {GlobeViewport} from './globeViewport';
import {PATH_UNITS_PER_POINT} from './projectPart';

/** More than half of the widest line, so that clipping is never seen. */
const CLIP_MARGIN_PT = 2;
/** The length of the path data that one task builds. */
const MAX_TASK_DATA_LENGTH = 80_000;

export interface ProjectedLayer {
  rule: PaintRule;
  /** In path units. */
  parts: GeometryPart[];
}

function touchesAtmosphere(rect: Rect, {center, radiusPt}: Disc): boolean {
  const nearestPoint = {
    x: clampValue(center.x, rect.x, rect.x + rect.width),
    y: clampValue(center.y, rect.y, rect.y + rect.height),
  };
  return (
    measureDistance(center, nearestPoint) < radiusPt * ATMOSPHERE_RADIUS_RATIO
  );
}

async function buildShapes(layers: readonly ProjectedLayer[], viewBox: Rect) {
  const clip = expandRect(viewBox, CLIP_MARGIN_PT * PATH_UNITS_PER_POINT);
  const shapes: Shape[] = [];
  let taskDataLength = Infinity;
  for (const {rule, parts} of layers) {
    if (taskDataLength >= MAX_TASK_DATA_LENGTH) {
      await yieldToEventLoop();
      taskDataLength = 0;
    }
    const data = buildPathData(parts, clip);
    shapes.push({rule, data});
    taskDataLength += data.length;
  }
  return shapes.filter(shape => shape.data !== '');
}

/** One tile without shapes for each cell of the screen that shows more than the sky. */
export function listEmptyGlobeTiles({
  projection,
  area,
}: GlobeViewport): DisplayTile[] {
  return listScreenCells(area)
    .filter(({bounds}) => touchesAtmosphere(bounds, projection.disc))
    .map(({key, bounds}) => ({
      key,
      bounds,
      viewBox: {
        x: bounds.x * PATH_UNITS_PER_POINT,
        y: bounds.y * PATH_UNITS_PER_POINT,
        width: bounds.width * PATH_UNITS_PER_POINT,
        height: bounds.height * PATH_UNITS_PER_POINT,
      },
      shapes: [],
    }));
}

export async function buildGlobeTiles(
  layers: readonly ProjectedLayer[],
  viewport: GlobeViewport,
): Promise<DisplayTile[]> {
  const tiles: DisplayTile[] = [];
  for (const tile of listEmptyGlobeTiles(viewport)) {
    tiles.push({...tile, shapes: await buildShapes(layers, tile.viewBox)});
  }
  return tiles;
}
