import type {PropsWithChildren} from 'react';
import {PixelRatio, View} from 'react-native';
import Svg from 'react-native-svg';

import type {DisplayTile} from '../DisplayTile';
import {snapTileToPixels} from '../snapToPixels';

export function TileCanvas({
  tile,
  children,
}: PropsWithChildren<{tile: DisplayTile}>) {
  const {bounds, viewBox} = snapTileToPixels(tile, PixelRatio.get());
  const {x, y, width, height} = bounds;
  return (
    <View
      className="absolute left-0 top-0"
      style={{width, height, transform: [{translateX: x}, {translateY: y}]}}>
      {/* Svg truncates a numeric size to whole points. */}
      <Svg
        width="100%"
        height="100%"
        preserveAspectRatio="none"
        viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}>
        {children}
      </Svg>
    </View>
  );
}
