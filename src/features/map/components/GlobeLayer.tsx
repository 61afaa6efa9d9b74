import {memo} from 'react';
import {View} from 'react-native';

import {listStars} from '../globe/listStars';
import type {GlobeScene} from '../globe/loadGlobeScene';
import {getRectStyle} from './getRectStyle';
import {GlobeTile} from './GlobeTile';

/** The sky and its stars are plain views, so they need no bitmap. */
export const GlobeLayer = memo(function GlobeLayer({
  scene: {viewport, tiles, baseColor},
}: {
  scene: GlobeScene;
}) {
  return (
    <View className="absolute inset-0 bg-map-sky">
      {listStars(viewport).map(({bounds, opacity}, index) => (
        <View
          key={index}
          className="rounded-full bg-map-water"
          style={[getRectStyle(bounds), {opacity}]}
        />
      ))}
      {tiles.map(tile => (
        <GlobeTile
          key={tile.key}
          tile={tile}
          disc={viewport.projection.disc}
          baseColor={baseColor}
        />
      ))}
    </View>
  );
});
