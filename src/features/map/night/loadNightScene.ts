import {yieldToEventLoop} from '@/utils/yieldToEventLoop';

import type {DisplayTile} from '../DisplayTile';
import type {ErrorListener, MapSource} from '../pack/MapSource';
import {buildTwilightPaths} from './buildTwilightPaths';
import {calculateSubsolarPoint} from './calculateSubsolarPoint';
import {buildLightCells, buildLightTiles, type LightCell} from './lightTiles';
import {loadCityLights} from './loadCityLights';
import type {RouteViewport} from './RouteViewport';

export interface NightViewport extends RouteViewport {
  timeMs: number;
}

/** Everything that the night layer draws for one viewport and time. */
export interface NightScene<V extends NightViewport = NightViewport> {
  viewport: V;
  source: MapSource | null;
  twilightPaths: readonly string[];
  /** Null while the whole view is in daylight. */
  lightCells: readonly LightCell[] | null;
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
export async function loadNightScene<V extends NightViewport>(
  source: MapSource | null,
  viewport: V,
  previous: NightScene | null,
  onError?: ErrorListener,
): Promise<NightScene<V>> {
  const subsolarPoint = calculateSubsolarPoint(viewport.timeMs);
  const twilightPaths = await buildTwilightPaths(viewport, subsolarPoint);
  if (twilightPaths.length === 0) {
    return {viewport, source, twilightPaths, lightCells: null, lightTiles: []};
  }
  const isReusable =
    previous?.source === source &&
    previous.viewport.projection === viewport.projection;
  const lightCells =
    (isReusable ? previous.lightCells : null) ??
    (await loadLightCells(source, viewport, onError));
  await yieldToEventLoop();
  const lightTiles = buildLightTiles(lightCells, subsolarPoint);
  return {viewport, source, twilightPaths, lightCells, lightTiles};
}
