import {useMemo} from 'react';

import {
  loadNightScene,
  type NightScene,
  type NightViewport,
} from '@/features/map/night/loadNightScene';
import type {RouteViewport} from '@/features/map/night/RouteViewport';

import {useSceneLoader} from './useScene';

/**
 * Pairs a route view's scene with its night at `timeMs`, if there is a time. A
 * new scene is held back until its night has loaded, so daylight never flashes.
 */
export function useSceneWithNight<S extends {viewport: RouteViewport}>(
  scene: S | null,
  timeMs: number | undefined,
  isActive: boolean,
): {scene: S; night: NightScene | null} | null {
  type SceneViewport = NightViewport & {scene: S};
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
