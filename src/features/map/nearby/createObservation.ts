import {getTrackDeg} from '@/features/flight/moveAircraft';
import {AIRPORT_RADIUS_NM} from '@/features/flight/thresholds';
import type {Flight} from '@/models/Flight';
import type {NormalizedFix} from '@/models/FlightCheckpoint';
import type {Position} from '@/models/Position';
import {calculateDistanceNm} from '@/utils/geo';

/** For flight below the nearer airport, or at an unknown altitude. */
const MIN_AIRBORNE_HEIGHT_FT = 1000;

/** The passengers' point of view at one moment. */
export interface Observation {
  position: Position;
  /** Estimated height above the ground. 0 while the aircraft is on the ground. */
  heightFt: number;
  trackDeg: number | null;
  /** The city of the origin or destination while the aircraft is at that airport. */
  airportCity: string | null;
  /** Clock time, not the time of the fix. */
  nowMs: number;
}

/** The ground is taken to be level with the nearer end of the route. */
export function createObservation(
  {state, origin, destination}: Flight,
  fix: NormalizedFix,
  nowMs: number,
): Observation {
  const airport =
    calculateDistanceNm(fix, origin) < calculateDistanceNm(fix, destination)
      ? origin
      : destination;
  const airborneHeightFt = Math.max(
    MIN_AIRBORNE_HEIGHT_FT,
    (fix.altitudeFt ?? 0) - (airport.elevationFt ?? 0),
  );
  const isAtAirport = calculateDistanceNm(fix, airport) <= AIRPORT_RADIUS_NM;
  return {
    position: fix,
    heightFt: state === 'airborne' ? airborneHeightFt : 0,
    trackDeg: getTrackDeg(fix),
    airportCity: isAtAirport ? airport.city : null,
    nowMs,
  };
}
