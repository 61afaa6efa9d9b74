import type {Position} from './Position';

export interface TrailPoint extends Position {
  altitudeFt: number | null;
  /** Along the trail, from its first point. */
  flownDistanceNm: number;
}
