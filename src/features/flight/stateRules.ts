import {match} from 'ts-pattern';

import {MINUTE_MS} from '@/constants/time';
import type {NormalizedFix} from '@/models/FlightCheckpoint';

import {skipSlotsPassedBeforeStart} from './briefingRules';
import {isFlying} from './detectTakeoff';
import {isSpeedAbove, isSpeedBelow, isSustained} from './fixConditions';
import {hasTakenOff, type FlightState, type Transition} from './flightState';
import {
  calculateDepartureDistanceNm,
  calculateRemainingNm,
} from './routeProgress';
import {RUNWAY_RADIUS_NM, TERMINAL_AREA_RADIUS_NM} from './thresholds';
import {applyRules, createTransition, enterState} from './transitions';

const ARRIVAL_SPEED_KT = 30;

function isWelcomeExitDue(state: FlightState, nowMs: number): boolean {
  const hasElapsed = (minutes: number) =>
    nowMs - state.flight.startedAt >= minutes * MINUTE_MS;
  const hasExceeded = (speedKt: number) =>
    isSustained(state, fix => isSpeedAbove(fix, speedKt));

  return match(state.flight.welcomeExit)
    .with('time_1', () => hasElapsed(1))
    .with('time_5', () => hasElapsed(5))
    .with('time_10', () => hasElapsed(10))
    .with('speed_40', () => hasExceeded(40))
    .with('speed_100', () => hasExceeded(100))
    .exhaustive();
}

export function applyWelcomeExit(
  state: FlightState,
  nowMs: number,
): Transition {
  const isDue =
    state.flight.state === 'welcome' &&
    (isWelcomeExitDue(state, nowMs) ||
      isSustained(state, fix => isFlying(state, fix)));
  return isDue ? enterState(state, {state: 'ground'}) : createTransition(state);
}

function enterAirborne(state: FlightState, fix: NormalizedFix): Transition {
  const wasTakeoffSeen =
    state.pendingSlots.includes('departure') &&
    calculateDepartureDistanceNm(state, fix) <= TERMINAL_AREA_RADIUS_NM;
  return enterState(state, {
    state: 'airborne',
    takeoffAt: wasTakeoffSeen ? fix.t : null,
  });
}

export function applyTakeoff(
  state: FlightState,
  fix: NormalizedFix,
): Transition {
  return state.flight.state === 'ground' && isFlying(state, fix)
    ? applyRules(state, [
        skipSlotsPassedBeforeStart,
        next => enterAirborne(next, fix),
      ])
    : createTransition(state);
}

export function applyArrival(
  state: FlightState,
  fix: NormalizedFix,
): Transition {
  const isDue =
    hasTakenOff(state.flight) &&
    state.flight.arrivedAt === null &&
    isSpeedBelow(fix, ARRIVAL_SPEED_KT) &&
    calculateRemainingNm(state.flight, fix) <= RUNWAY_RADIUS_NM;
  return isDue
    ? enterState(state, {state: 'arrived', arrivedAt: fix.t})
    : createTransition(state);
}
