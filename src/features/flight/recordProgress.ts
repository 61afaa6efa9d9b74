import {max} from 'd3-array';

import type {FlightSummary} from '@/models/Flight';
import type {NormalizedFix} from '@/models/FlightCheckpoint';
import type {TrailPoint} from '@/models/TrailPoint';
import {calculateDistanceNm} from '@/utils/geo';

import {isSpeedAbove} from './fixConditions';
import {hasTakenOff, type FlightState, type Transition} from './flightState';
import {FLYING_SPEED_KT} from './thresholds';
import {isSignificantPoint, limitTrail} from './trail';
import {applyRules, createTransition} from './transitions';

function hasFlyingSpeed(fix: NormalizedFix | null): boolean {
  return fix !== null && isSpeedAbove(fix, FLYING_SPEED_KT);
}

function addTrailPoint(state: FlightState, point: TrailPoint): Transition {
  return {
    state: {
      ...state,
      trail: limitTrail([...state.trail, point]),
      trailPointCount: state.trailPointCount + 1,
    },
    effects: [{type: 'trail_point_added', point, index: state.trailPointCount}],
  };
}

function startTrail(state: FlightState): Transition {
  if (state.trail.length > 0) {
    return createTransition(state);
  }
  const {lat, lon} = state.groundPoint ?? state.flight.origin;
  const altitudeFt = state.groundPoint?.altitudeFt ?? null;
  return addTrailPoint(state, {lat, lon, altitudeFt, flownDistanceNm: 0});
}

function calculateSummary(
  {flight, summary, trail, groundPoint}: FlightState,
  fix: NormalizedFix,
): FlightSummary {
  const lastPoint = trail[trail.length - 1];
  const peakAltFt = max(
    [summary.peakAltFt, groundPoint?.altitudeFt, fix.altitudeFt].filter(
      altitudeFt => typeof altitudeFt === 'number',
    ),
  );
  return {
    durationMs:
      flight.takeoffAt === null ? null : Math.max(0, fix.t - flight.takeoffAt),
    flownDistanceNm:
      lastPoint.flownDistanceNm + calculateDistanceNm(lastPoint, fix),
    peakAltFt: peakAltFt === undefined ? null : Math.round(peakAltFt),
  };
}

function extendTrail(state: FlightState, fix: NormalizedFix): Transition {
  const summary = calculateSummary(state, fix);
  const point: TrailPoint = {
    lat: fix.lat,
    lon: fix.lon,
    altitudeFt: fix.altitudeFt,
    flownDistanceNm: summary.flownDistanceNm,
  };
  const isLastPoint = !hasFlyingSpeed(fix);
  return isLastPoint || isSignificantPoint(state.trail, point)
    ? addTrailPoint({...state, summary}, point)
    : createTransition({...state, summary});
}

/** Updates the trail and the summary at flying speed, and once more when that speed ends. */
export function recordProgress(
  state: FlightState,
  fix: NormalizedFix,
  previousFix: NormalizedFix | null,
): Transition {
  const isInFlight =
    hasTakenOff(state.flight) && [fix, previousFix].some(hasFlyingSpeed);
  return isInFlight
    ? applyRules(state, [startTrail, next => extendTrail(next, fix)])
    : createTransition(state);
}
