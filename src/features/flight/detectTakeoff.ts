import type {NormalizedFix} from '@/models/FlightCheckpoint';
import {calculateDistanceNm} from '@/utils/geo';

import {isSpeedAbove, isSpeedAtMost, isSustained} from './fixConditions';
import {hasTakenOff, type FlightState, type Transition} from './flightState';
import {calculateDepartureDistanceNm} from './routeProgress';
import {
  AIRPORT_RADIUS_NM,
  FLYING_SPEED_KT,
  MOVING_SPEED_KT,
  RUNWAY_RADIUS_NM,
} from './thresholds';
import {createTransition} from './transitions';

const TAKEOFF_CLIMB_FT = 300;

/** Within the runway radius the altitude is ignored, since the origin's elevation can be wrong. */
function isAtOrigin(state: FlightState, fix: NormalizedFix): boolean {
  const radiusNm = hasClimbed(state, fix)
    ? RUNWAY_RADIUS_NM
    : AIRPORT_RADIUS_NM;
  return calculateDistanceNm(fix, state.flight.origin) <= radiusNm;
}

/** Away from the origin, a low speed can be slow flight, so only standing still counts. */
function isOnGround(state: FlightState, fix: NormalizedFix): boolean {
  return isAtOrigin(state, fix)
    ? isSpeedAtMost(fix, FLYING_SPEED_KT)
    : isSustained(state, recent => isSpeedAtMost(recent, MOVING_SPEED_KT));
}

/**
 * Keeps the reading nearest the origin's elevation, so that neither GPS noise nor
 * a helicopter's slow climb moves the baseline.
 */
function selectGroundAltitudeFt(
  {flight, groundPoint}: FlightState,
  {altitudeFt}: NormalizedFix,
): number | null {
  const previousFt = groundPoint?.altitudeFt ?? null;
  if (previousFt === null || altitudeFt === null) {
    return previousFt ?? altitudeFt;
  }
  const elevationFt = flight.origin.elevationFt ?? 0;
  return Math.abs(altitudeFt - elevationFt) < Math.abs(previousFt - elevationFt)
    ? altitudeFt
    : previousFt;
}

export function recordGroundPoint(
  state: FlightState,
  fix: NormalizedFix,
): Transition {
  if (hasTakenOff(state.flight) || !isOnGround(state, fix)) {
    return createTransition(state);
  }
  const altitudeFt = selectGroundAltitudeFt(state, fix);
  return createTransition({
    ...state,
    groundPoint: {lat: fix.lat, lon: fix.lon, altitudeFt},
  });
}

function hasClimbed(
  {flight, groundPoint}: FlightState,
  {altitudeFt}: NormalizedFix,
): boolean {
  const baselineFt = groundPoint?.altitudeFt ?? flight.origin.elevationFt;
  return (
    altitudeFt !== null &&
    baselineFt !== null &&
    Math.round(altitudeFt - baselineFt) >= TAKEOFF_CLIMB_FT
  );
}

/** The origin's elevation must agree, since a display started in a hover takes it for the ground. */
function isAtGroundAltitude(
  {flight, groundPoint}: FlightState,
  {altitudeFt}: NormalizedFix,
): boolean {
  const groundFt = groundPoint?.altitudeFt ?? null;
  if (altitudeFt === null || groundFt === null) {
    return false;
  }
  return [groundFt, flight.origin.elevationFt ?? groundFt].every(
    baselineFt => Math.abs(altitudeFt - baselineFt) < TAKEOFF_CLIMB_FT,
  );
}

function isBeyondRunway(state: FlightState, fix: NormalizedFix): boolean {
  return calculateDepartureDistanceNm(state, fix) > RUNWAY_RADIUS_NM;
}

/** Ignores speed, which the first fix may lack. */
export function isPastTakeoff(state: FlightState, fix: NormalizedFix): boolean {
  return hasClimbed(state, fix) || isBeyondRunway(state, fix);
}

export function isFlying(state: FlightState, fix: NormalizedFix): boolean {
  if (!isSpeedAbove(fix, FLYING_SPEED_KT)) {
    return false;
  }
  // The second case covers an unknown altitude, and flight below a high origin.
  return (
    hasClimbed(state, fix) ||
    (!isAtGroundAltitude(state, fix) &&
      isBeyondRunway(state, fix) &&
      isSustained(state, recent => isSpeedAbove(recent, FLYING_SPEED_KT)))
  );
}
