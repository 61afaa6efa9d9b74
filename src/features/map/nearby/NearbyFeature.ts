import type {MapLabel} from '../labels/MapLabel';

/** A `sight` is visible from the windows. A `town` or a `sea` only says where the aircraft is. */
export type NearbyFeature =
  | {kind: 'sight' | 'town'; name: string; label: MapLabel}
  | {kind: 'sea'; name: string; label: null};
