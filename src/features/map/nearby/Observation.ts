import type {Position} from '@/models/Position';

/** The passengers' point of view at one moment. */
export interface Observation {
  position: Position;
  /** Estimated height above the ground. 0 while the aircraft is on the ground. */
  heightFt: number;
  trackDeg: number | null;
  /** Clock time, not the time of the fix. */
  nowMs: number;
}
