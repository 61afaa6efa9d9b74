import {dequal} from 'dequal';
import {memo} from 'react';
import {Rect} from 'react-native-svg';

import type {DisplayTile} from '../DisplayTile';
import {GLOBE_BASE_COLOR} from '../tileSchema';
import {renderShape} from './renderShape';
import {TileCanvas} from './TileCanvas';

export const SvgTile = memo(function SvgTile({tile}: {tile: DisplayTile}) {
  const {bounds, viewBox, shapes} = tile;
  const unitsPerPoint = viewBox.width / bounds.width;
  // Images decode asynchronously. Until then, the land has a plain colour.
  const hasImage = shapes.some(shape => shape.rule.type === 'image');
  return (
    <TileCanvas tile={tile}>
      {hasImage && <Rect {...viewBox} fill={GLOBE_BASE_COLOR} />}
      {shapes.map((shape, index) => renderShape(shape, unitsPerPoint, index))}
    </TileCanvas>
  );
}, dequal);
