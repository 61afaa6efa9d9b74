import {dequal} from 'dequal';
import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import type {DisplayTile} from '../DisplayTile';
import {GLOBE_BASE_COLOR} from '../tileSchema';
import {getRectStyle} from './getRectStyle';
import {renderShape} from './renderShape';

export const SvgTile = memo(function SvgTile({tile}: {tile: DisplayTile}) {
  const {bounds, viewBox, shapes} = tile;
  const unitsPerPoint = viewBox.width / bounds.width;
  // Images decode asynchronously. Until then, the land has a plain colour.
  const hasImage = shapes.some(shape => shape.rule.type === 'image');
  return (
    <View style={getRectStyle(bounds)}>
      <Svg
        width={bounds.width}
        height={bounds.height}
        viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}>
        {hasImage && <Rect {...viewBox} fill={GLOBE_BASE_COLOR} />}
        {shapes.map((shape, index) => renderShape(shape, unitsPerPoint, index))}
      </Svg>
    </View>
  );
}, dequal);
