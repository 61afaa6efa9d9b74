import {yieldToEventLoop} from '@/utils/yieldToEventLoop';

import type {DisplayTile} from '../DisplayTile';
import type {ErrorListener, MapSource} from '../pack/MapSource';
import {buildTwilightPaths} from './buildTwilightPaths';
import {calculateSubsolarPoint} from './calculateSubsolarPoint';
import {buildLightCells, buildLightTiles, type LightCell} from './lightTiles';
import {loadCityLights} from './loadCityLights';
import type {RouteViewport} from './RouteViewport';

interface NightViewport extends RouteViewport {
  timeMs: number;
}

/** Everything that the night layer draws for one viewport and time. */
export interface NightScene {
  viewport: NightViewport;
  source: MapSource | null;
  twilightPaths: readonly string[];
  lightCells: readonly LightCell[];
  lightTiles: readonly DisplayTile[];
}

async function loadLightCells(
  source: MapSource | null,
  viewport: RouteViewport,
  onError?: ErrorListener,
): Promise<LightCell[]> {
  const lights = source ? await loadCityLights(source, viewport, onError) : [];
  return buildLightCells(lights, viewport);
}

/** Reads and projects the lights only when the source or the projection differs from `previous`. */
export async function loadNightScene(
  source: MapSource | null,
  viewport: NightViewport,
  previous: NightScene | null,
  onError?: ErrorListener,
): Promise<NightScene> {
  const lightCells =
    previous?.source === source &&
    previous.viewport.projection === viewport.projection
      ? previous.lightCells
      : await loadLightCells(source, viewport, onError);
  const subsolarPoint = calculateSubsolarPoint(viewport.timeMs);
  const twilightPaths = await buildTwilightPaths(viewport, subsolarPoint);
  await yieldToEventLoop();
  const lightTiles = buildLightTiles(lightCells, subsolarPoint);
  return {viewport, source, twilightPaths, lightCells, lightTiles};
}
