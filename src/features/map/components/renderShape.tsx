import {Image, Path} from 'react-native-svg';

import type {Shape} from '../DisplayTile';
import {IMAGE_BUFFER, TILE_EXTENT} from '../tileSchema';

export function renderShape(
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
