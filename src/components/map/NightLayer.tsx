import {memo, useMemo} from 'react';

import {NightShade} from '@/features/map/components/NightShade';
import {TileLayer} from '@/features/map/components/TileLayer';
import {loadNightScene} from '@/features/map/night/loadNightScene';
import type {RouteViewport} from '@/features/map/night/RouteViewport';

import {useSceneLoader} from './useScene';

interface Props {
  viewport: RouteViewport;
  timeMs: number;
  isActive: boolean;
}

/** The shade of the night side and its city lights. */
export const NightLayer = memo(function NightLayer({
  viewport,
  timeMs,
  isActive,
}: Props) {
  const nightViewport = useMemo(
    () => ({...viewport, timeMs}),
    [viewport, timeMs],
  );
  const scene = useSceneLoader(loadNightScene, nightViewport, isActive);
  if (!scene || scene.twilightPaths.length === 0) {
    return null;
  }

  // After a refit the old shade stays until the new one is ready, so that daylight never flashes.
  return (
    <>
      <NightShade paths={scene.twilightPaths} area={scene.viewport.area} />
      {scene.viewport.projection === viewport.projection && (
        <TileLayer tiles={scene.lightTiles} />
      )}
    </>
  );
});
