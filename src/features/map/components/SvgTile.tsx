import {dequal} from 'dequal';
import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Image, Path, Rect} from 'react-native-svg';

import type {DisplayTile, Shape} from '../DisplayTile';
import {GLOBE_BASE_COLOR, IMAGE_BUFFER, TILE_EXTENT} from '../tileSchema';
import {getRectStyle} from './getRectStyle';

function renderShape(
  {rule, data}: Shape,
  unitsPerPoint: number,
  index: number,
) {
  switch (rule.type) {
    case 'image':
      return (
        <Image
          key={index}
          href={data}
          x={-IMAGE_BUFFER}
          y={-IMAGE_BUFFER}
          width={TILE_EXTENT + 2 * IMAGE_BUFFER}
          height={TILE_EXTENT + 2 * IMAGE_BUFFER}
          preserveAspectRatio="none"
        />
      );
    case 'fill':
      return (
        <Path
          key={index}
          d={data}
          fill={rule.color}
          fillOpacity={rule.opacity}
        />
      );
    case 'line':
      return (
        <Path
          key={index}
          d={data}
          fill="none"
          stroke={rule.color}
          strokeOpacity={rule.opacity}
          strokeWidth={rule.widthPt * unitsPerPoint}
          strokeDasharray={rule.dashPt?.map(dashPt => dashPt * unitsPerPoint)}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
  }
}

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
