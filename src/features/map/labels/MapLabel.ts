import type {Position} from '@/models/Position';

import type {LabelDetails} from '../tileSchema';

/** A candidate for the label layout. The lowest `rank` is placed first. */
export type MapLabel = (LabelDetails | {kind: 'coordinate'}) & {
  name: string;
  rank: number;
  minZoom: number;
  position: Position;
  isHighlighted?: boolean;
};
