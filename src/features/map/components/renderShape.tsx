import {Image, Path} from 'react-native-svg';

import type {LineRule, Shape} from '../DisplayTile';
import {IMAGE_BUFFER, TILE_EXTENT} from '../tileSchema';

function getStrokeProps(rule: LineRule, unitsPerPoint: number) {
  return {
    stroke: rule.color,
    strokeOpacity: rule.opacity,
    strokeWidth: rule.widthPt * unitsPerPoint,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
}

export function renderShape(
  {rule, data, outline}: Shape,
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
    case 'bevel':
      return (
        <Path
          key={index}
          d={data}
          fill={rule.color}
          fillOpacity={rule.opacity}
          {...(outline && getStrokeProps(outline, unitsPerPoint))}
        />
      );
    case 'line':
      return (
        <Path
          key={index}
          d={data}
          fill="none"
          {...getStrokeProps(rule, unitsPerPoint)}
        />
      );
  }
}
