import {scaleLinear} from 'd3-scale';

import {HOUR_MS, SECOND_MS} from '@/constants/time';
import type {FlightPlan} from '@/models/Flight';
import type {Position} from '@/models/Position';
import type {PositionFix} from '@/models/PositionFix';
import {
  calculateBearingDeg,
  calculateDistanceNm,
  interpolatePosition,
} from '@/utils/geo';
import {KNOTS_PER_METER_PER_SECOND, METERS_PER_FOOT} from '@/utils/units';

const PERFORMANCE = {
  airline: {liftoffKt: 150, cruiseKt: 480, climbNm: 70},
  jet: {liftoffKt: 125, cruiseKt: 460, climbNm: 60},
  single: {liftoffKt: 65, cruiseKt: 125, climbNm: 10},
  heli: {liftoffKt: 50, cruiseKt: 120, climbNm: 4},
};
const TAXI_SPEED_KT = 15;
const TAXI_DISTANCE_NM = 0.25;
/** Taxiway and runway, at each end of the route. */
const GROUND_DISTANCE_NM = 0.8;
const MIN_CRUISE_HEIGHT_FT = 1000;
const CLIMB_FT_PER_NM = 280;
const DESCENT_FT_PER_NM = 220;

// Simulated time between fixes. The runway needs several for each speed trigger.
const GROUND_STEP_MS = 2 * SECOND_MS;
const AIR_STEP_MS = 6 * SECOND_MS;

export interface SimulatedAircraft extends Position {
  t: number;
  altitudeFt: number;
  speedKt: number;
  courseDeg: number;
  flownNm: number;
}

export function parkAircraft(
  {lat, lon, elevationFt}: Position & {elevationFt: number | null},
  t: number,
): SimulatedAircraft {
  const altitudeFt = elevationFt ?? 0;
  return {t, lat, lon, altitudeFt, speedKt: 0, courseDeg: 0, flownNm: 0};
}

export function calculateRouteNm(
  aircraft: SimulatedAircraft,
  {destination}: FlightPlan,
): number {
  return aircraft.flownNm + calculateDistanceNm(aircraft, destination);
}

/** The distance to the nearer end of the route. */
export function calculateAirportDistanceNm(
  aircraft: SimulatedAircraft,
  {destination}: FlightPlan,
): number {
  return Math.min(aircraft.flownNm, calculateDistanceNm(aircraft, destination));
}

export function isOnGround(
  aircraft: SimulatedAircraft,
  plan: FlightPlan,
): boolean {
  return calculateAirportDistanceNm(aircraft, plan) < GROUND_DISTANCE_NM;
}

function calculateSpeedKt(aircraft: SimulatedAircraft, plan: FlightPlan) {
  const {liftoffKt, cruiseKt, climbNm} = PERFORMANCE[plan.icon];
  return scaleLinear(
    [TAXI_DISTANCE_NM, GROUND_DISTANCE_NM, climbNm],
    [TAXI_SPEED_KT, liftoffKt, cruiseKt],
  ).clamp(true)(calculateAirportDistanceNm(aircraft, plan));
}

/** Curves a straight climb of `linearGainFt` so that it levels off gradually. */
function easeAltitudeFt(
  groundFt: number,
  levelFt: number,
  linearGainFt: number,
): number {
  const fraction = Math.min(1, linearGainFt / (levelFt - groundFt));
  return groundFt + (levelFt - groundFt) * Math.sin((fraction * Math.PI) / 2);
}

function calculateAltitudeFt(
  aircraft: SimulatedAircraft,
  {origin, destination, cruiseAltFt}: FlightPlan,
  stepNm: number,
): number {
  const {altitudeFt, flownNm} = aircraft;
  const elevationFt = destination.elevationFt ?? 0;
  const heightFt = altitudeFt - elevationFt;
  const touchdownNm =
    calculateDistanceNm(aircraft, destination) - GROUND_DISTANCE_NM;

  if (flownNm < GROUND_DISTANCE_NM) {
    return altitudeFt;
  }
  if (touchdownNm <= stepNm) {
    return elevationFt;
  }
  const levelFt = Math.max(
    cruiseAltFt,
    Math.max(origin.elevationFt ?? 0, elevationFt) + MIN_CRUISE_HEIGHT_FT,
  );
  const profileFt = Math.min(
    easeAltitudeFt(
      origin.elevationFt ?? 0,
      levelFt,
      (flownNm - GROUND_DISTANCE_NM) * CLIMB_FT_PER_NM,
    ),
    easeAltitudeFt(elevationFt, levelFt, touchdownNm * DESCENT_FT_PER_NM),
  );
  // After a diversion the profile can lie far below the aircraft, which then descends in a straight line.
  const straightDescentFt = altitudeFt - (heightFt * stepNm) / touchdownNm;
  return heightFt > 0 ? Math.max(profileFt, straightDescentFt) : profileFt;
}

/** Moves one step along the great circle to the destination, and stays parked once there. */
export function advanceAircraft(
  aircraft: SimulatedAircraft,
  plan: FlightPlan,
  {maxStepMs = Infinity, maxStepNm = Infinity} = {},
): SimulatedAircraft {
  const speedKt = calculateSpeedKt(aircraft, plan);
  const stepMs = Math.min(
    isOnGround(aircraft, plan) ? GROUND_STEP_MS : AIR_STEP_MS,
    Math.ceil(maxStepMs),
    Math.ceil((maxStepNm / speedKt) * HOUR_MS),
  );
  const t = aircraft.t + stepMs;
  const stepNm = (speedKt * stepMs) / HOUR_MS;
  const remainingNm = calculateDistanceNm(aircraft, plan.destination);
  if (stepNm >= remainingNm) {
    const flownNm = aircraft.flownNm + remainingNm;
    return {...parkAircraft(plan.destination, t), flownNm};
  }
  return {
    ...interpolatePosition(aircraft, plan.destination, stepNm / remainingNm),
    t,
    altitudeFt: calculateAltitudeFt(aircraft, plan, stepNm),
    speedKt,
    courseDeg: calculateBearingDeg(aircraft, plan.destination),
    flownNm: aircraft.flownNm + stepNm,
  };
}

export function toPositionFix(
  {t, lat, lon, altitudeFt, speedKt, courseDeg}: SimulatedAircraft,
  hAccM = 8,
): PositionFix {
  return {
    t,
    lat,
    lon,
    altM: altitudeFt * METERS_PER_FOOT,
    speedMs: speedKt / KNOTS_PER_METER_PER_SECOND,
    courseDeg,
    hAccM,
  };
}
