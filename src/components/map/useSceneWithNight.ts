import {useMemo} from 'react';

import {
  loadNightScene,
  type NightScene,
  type NightViewport,
} from '@/features/map/night/loadNightScene';
import type {RouteViewport} from '@/features/map/night/RouteViewport';
import type {MapSource} from '@/features/map/pack/MapSource';

import {useSceneLoader} from './useScene';

/**
 * Pairs a route view's scene with its night at `sunTimeMs`, if there is a time.
 * A new scene is held back until its night has loaded, so daylight never flashes.
 */
export function useSceneWithNight<
  S extends {viewport: RouteViewport; source: MapSource | null},
>(
  scene: S | null,
  sunTimeMs: number | undefined,
  isActive: boolean,
): {scene: S; night: NightScene | null} | null {
  type SceneViewport = NightViewport & {scene: S};
  // Without a pack, the shade would hide the coordinate grid.
  const timeMs = scene?.source === null ? undefined : sunTimeMs;
  const viewport = useMemo(
    () =>
      scene && timeMs !== undefined ? {...scene.viewport, timeMs, scene} : null,
    [scene, timeMs],
  );
  const night = useSceneLoader<SceneViewport, NightScene<SceneViewport>>(
    loadNightScene,
    viewport,
    isActive,
  );
  return timeMs === undefined
    ? scene && {scene, night: null}
    : night && {scene: night.viewport.scene, night};
}
