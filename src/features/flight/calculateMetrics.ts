import {HOUR_MS} from '@/constants/time';
import type {AircraftType} from '@/models/Flight';

import {isSpeedAtMost} from './fixConditions';
import type {FlightState} from './flightState';
import {getTrackDeg} from './moveAircraft';
import {calculateProgress, calculateRemainingNm} from './routeProgress';
import {FLYING_SPEED_KT} from './thresholds';

const TIME_LEFT_MIN_SPEED_KT = 50;
const ARRIVAL_TIME_MIN_CRUISE_FRACTION = 0.8;
const ARRIVAL_TIME_MIN_PROGRESS = 0.25;

const SEA_LEVEL_TEMPERATURE_C = 15;
const LAPSE_RATE_C_PER_FT = 1.98 / 1000;
const TROPOPAUSE_TEMPERATURE_C = -56.5;

const CABIN_ALTITUDE_RATIO = 8000 / 41_000;
const UNPRESSURISED_TYPES: AircraftType[] = ['single', 'heli'];

/** Null means unknown, or not shown at this stage of the flight. */
export interface FlightMetrics {
  /** From 0 to 1. */
  progress: number;
  flownDistanceNm: number;
  distanceNm: number | null;
  timeLeftMs: number | null;
  arrivalTimeMs: number | null;
  speedKt: number | null;
  altitudeFt: number | null;
  temperatureC: number | null;
  trackDeg: number | null;
  pressurisation: 'pressurised' | 'unpressurised' | 'on_ground';
  cabinAltitudeFt: number | null;
  accuracyM: number | null;
}

export const UNKNOWN_METRICS: FlightMetrics = {
  progress: 0,
  flownDistanceNm: 0,
  distanceNm: null,
  timeLeftMs: null,
  arrivalTimeMs: null,
  speedKt: null,
  altitudeFt: null,
  temperatureC: null,
  trackDeg: null,
  pressurisation: 'pressurised',
  cabinAltitudeFt: null,
  accuracyM: null,
};

function estimateTemperatureC(altitudeFt: number): number {
  return Math.max(
    TROPOPAUSE_TEMPERATURE_C,
    SEA_LEVEL_TEMPERATURE_C - LAPSE_RATE_C_PER_FT * altitudeFt,
  );
}

function estimateCabinAltitudeFt(altitudeFt: number): number {
  return Math.min(altitudeFt, altitudeFt * CABIN_ALTITUDE_RATIO);
}

function getPressurisation({
  flight,
  fix,
}: FlightState): FlightMetrics['pressurisation'] {
  if (UNPRESSURISED_TYPES.includes(flight.icon)) {
    return 'unpressurised';
  }
  const isOnGround =
    flight.state !== 'airborne' &&
    fix !== null &&
    isSpeedAtMost(fix, FLYING_SPEED_KT);
  return isOnGround ? 'on_ground' : 'pressurised';
}

/** At climb speed, distance ÷ speed overstates the time left by hours. */
function isArrivalTimeReliable(
  {flight, summary}: FlightState,
  progress: number,
): boolean {
  return (
    progress >= ARRIVAL_TIME_MIN_PROGRESS ||
    (summary.peakAltFt ?? 0) >=
      flight.cruiseAltFt * ARRIVAL_TIME_MIN_CRUISE_FRACTION
  );
}

export function calculateMetrics(state: FlightState): FlightMetrics {
  const {flight, fix, summary} = state;
  const pressurisation = getPressurisation(state);
  if (fix === null) {
    return {...UNKNOWN_METRICS, pressurisation};
  }
  const {speedKt, altitudeFt, accuracyM} = fix;
  const progress = calculateProgress(state);
  const distanceNm = calculateRemainingNm(flight, fix);
  const timeLeftMs =
    speedKt !== null && speedKt > TIME_LEFT_MIN_SPEED_KT
      ? (distanceNm / speedKt) * HOUR_MS
      : null;
  return {
    progress,
    flownDistanceNm: summary.flownDistanceNm,
    distanceNm,
    timeLeftMs,
    arrivalTimeMs:
      timeLeftMs !== null && isArrivalTimeReliable(state, progress)
        ? fix.t + timeLeftMs
        : null,
    speedKt,
    altitudeFt,
    temperatureC: altitudeFt === null ? null : estimateTemperatureC(altitudeFt),
    trackDeg: getTrackDeg(fix),
    pressurisation,
    cabinAltitudeFt:
      altitudeFt === null ? null : estimateCabinAltitudeFt(altitudeFt),
    accuracyM,
  };
}
