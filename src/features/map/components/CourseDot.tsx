import {memo} from 'react';
import {View} from 'react-native';

import {createCenteredRect, type Point} from '../geometry';
import {getRectStyle} from './getRectStyle';

const DOT_STYLE = getRectStyle(createCenteredRect({x: 0, y: 0}, 6));

/** A view needs no bitmap, and a transform is not snapped to whole pixels. */
export const CourseDot = memo(function CourseDot({x, y}: Point) {
  return (
    <View
      className="rounded-full border border-map-halo/70 bg-white"
      style={[DOT_STYLE, {transform: [{translateX: x}, {translateY: y}]}]}
    />
  );
});
