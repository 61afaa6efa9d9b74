import type {Aircraft, NormalizedFix} from '@/models/FlightCheckpoint';
import {calculateBearingDeg, calculateDistanceNm} from '@/utils/geo';

import {isSpeedAbove} from './fixConditions';
import type {FlightState} from './flightState';
import {MOVING_SPEED_KT} from './thresholds';

/** About one pixel of the close view. */
const PARKED_DRIFT_LIMIT_NM = 0.05;

export function getTrackDeg(fix: NormalizedFix): number | null {
  return isSpeedAbove(fix, MOVING_SPEED_KT) ? fix.courseDeg : null;
}

function isStillParked(aircraft: Aircraft, fix: NormalizedFix): boolean {
  return (
    !isSpeedAbove(aircraft, MOVING_SPEED_KT) &&
    !isSpeedAbove(fix, MOVING_SPEED_KT) &&
    calculateDistanceNm(aircraft, fix) < PARKED_DRIFT_LIMIT_NM
  );
}

/** Returns the same object while the aircraft is parked, so that the map does not redraw. */
export function moveAircraft(
  {aircraft, flight}: FlightState,
  fix: NormalizedFix,
): Aircraft {
  if (aircraft !== null && isStillParked(aircraft, fix)) {
    return aircraft;
  }
  return {
    lat: fix.lat,
    lon: fix.lon,
    altitudeFt: fix.altitudeFt,
    speedKt: fix.speedKt,
    trackDeg:
      getTrackDeg(fix) ??
      aircraft?.trackDeg ??
      calculateBearingDeg(fix, flight.destination),
  };
}
