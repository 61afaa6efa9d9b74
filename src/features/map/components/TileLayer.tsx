import {memo} from 'react';

import type {DisplayTile} from '../DisplayTile';
import {SvgTile} from './SvgTile';

interface Props {
  tiles: readonly DisplayTile[];
}

export const TileLayer = memo(function TileLayer({tiles}: Props) {
  return tiles.map(tile => <SvgTile key={tile.key} tile={tile} />);
});
