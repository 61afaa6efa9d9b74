import {StyleSheet} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {colors} from '@/constants/colors';

import {getNearestPoint, measureDistance} from '../geometry';
import type {PlacedLabel} from '../labels/listPlacements';

/** Joins a highlight's text to its symbol when the aircraft keeps them apart. */
export function HighlightLeader({placed}: {placed: PlacedLabel}) {
  const {point, textBounds, bounds, style} = placed;
  const end = getNearestPoint(textBounds, point);
  if (measureDistance(point, end) <= style.symbolSize) {
    return null;
  }
  return (
    <Svg
      testID="highlight-leader"
      width={bounds.width}
      height={bounds.height}
      viewBox={`${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`}
      style={StyleSheet.absoluteFill}>
      <Line
        x1={point.x}
        y1={point.y}
        x2={end.x}
        y2={end.y}
        stroke={colors.display.highlight}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
