import type {MapLabel} from '../labels/MapLabel';

/** A `sight` is visible from the windows. The other kinds only say where the aircraft is. */
export type NearbyFeature =
  | {kind: 'sight' | 'town'; name: string; label: MapLabel}
  | {kind: 'sea' | 'country'; name: string; label: null};
