import {memo} from 'react';

import type {NightScene} from '../night/loadNightScene';
import {NightShade} from './NightShade';
import {TileLayer} from './TileLayer';

/** The shade of the night side and its city lights. By day it has no bitmap. */
export const NightLayer = memo(function NightLayer({
  scene: {twilightPaths, lightTiles, viewport},
}: {
  scene: NightScene;
}) {
  if (twilightPaths.length === 0) {
    return null;
  }
  return (
    <>
      <NightShade paths={twilightPaths} area={viewport.area} />
      <TileLayer tiles={lightTiles} />
    </>
  );
});
