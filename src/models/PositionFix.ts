import type {Position} from './Position';

/** A null field is a value that the receiver did not report. */
export interface PositionFix extends Position {
  /** Milliseconds since the Unix epoch. */
  t: number;
  /** Metres above mean sea level. */
  altM: number | null;
  /** Metres per second. */
  speedMs: number | null;
  courseDeg: number | null;
  hAccM: number | null;
}
