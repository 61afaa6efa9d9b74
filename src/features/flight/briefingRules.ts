import {match} from 'ts-pattern';

import type {BriefingSlot} from '@/models/Briefing';
import type {Flight} from '@/models/Flight';
import type {NormalizedFix} from '@/models/FlightCheckpoint';
import type {Position} from '@/models/Position';

import {isPastTakeoff} from './detectTakeoff';
import {isSpeedAbove} from './fixConditions';
import type {FlightState, Transition} from './flightState';
import {
  calculateDepartureDistanceNm,
  calculateRemainingNm,
} from './routeProgress';
import {
  FLYING_SPEED_KT,
  RUNWAY_RADIUS_NM,
  TERMINAL_AREA_RADIUS_NM,
} from './thresholds';
import {createTransition} from './transitions';

const ARRIVAL_TRIGGER_NM = 40;
const SHORT_ROUTE_MAX_NM = 80;

// Fractions of the route that remain to be flown.
const MIDFLIGHT_TRIGGER_FRACTION = 0.5;
const MIDFLIGHT_EXPIRY_FRACTION = 0.35;
const SHORT_ROUTE_ARRIVAL_FRACTION = 0.25;
const ARRIVAL_EXPIRY_FRACTION = 0.1;

/** The remaining distance at which `slot` is due. Departure is due at any distance. */
function getTriggerNm({routeDistanceNm}: Flight, slot: BriefingSlot): number {
  return match(slot)
    .with('departure', () => Infinity)
    .with('midflight', () => routeDistanceNm * MIDFLIGHT_TRIGGER_FRACTION)
    .with('arrival', () =>
      routeDistanceNm > SHORT_ROUTE_MAX_NM
        ? ARRIVAL_TRIGGER_NM
        : routeDistanceNm * SHORT_ROUTE_ARRIVAL_FRACTION,
    )
    .exhaustive();
}

function listTriggeredSlots(
  {flight, pendingSlots}: FlightState,
  position: Position,
): BriefingSlot[] {
  const remainingNm = calculateRemainingNm(flight, position);
  return pendingSlots.filter(slot => remainingNm <= getTriggerNm(flight, slot));
}

/** Whether a GPS outage has carried the aircraft too far past the trigger of `slot`. */
function isExpired(
  state: FlightState,
  position: Position,
  slot: BriefingSlot,
): boolean {
  const {routeDistanceNm} = state.flight;
  const remainingNm = calculateRemainingNm(state.flight, position);
  const departureNm = calculateDepartureDistanceNm(state, position);
  const midflightExpiryNm = routeDistanceNm * MIDFLIGHT_EXPIRY_FRACTION;
  const arrivalExpiryNm = Math.min(
    RUNWAY_RADIUS_NM,
    routeDistanceNm * ARRIVAL_EXPIRY_FRACTION,
  );
  return match(slot)
    .with('departure', () => departureNm > TERMINAL_AREA_RADIUS_NM)
    .with('midflight', () => remainingNm < midflightExpiryNm)
    .with('arrival', () => remainingNm < arrivalExpiryNm)
    .exhaustive();
}

/** Removes `slots` from the pending slots. All but `dueSlot` are missed. */
export function resolveSlots(
  state: FlightState,
  slots: BriefingSlot[],
  dueSlot?: BriefingSlot,
): Transition {
  const pendingSlots = state.pendingSlots.filter(slot => !slots.includes(slot));
  return {
    state: {...state, pendingSlots},
    effects: slots.map(slot => ({
      type: slot === dueSlot ? 'briefing_due' : 'briefing_missed',
      slot,
    })),
  };
}

/**
 * Runs when take-off is detected. For a display started in flight, the filter
 * then still holds the first fix.
 */
export function skipSlotsPassedBeforeStart(state: FlightState): Transition {
  const [firstFix] = state.filter.acceptedFixes;
  const slots = listTriggeredSlots(state, state.groundPoint ?? firstFix);
  const isStartedEnRoute =
    slots.some(slot => slot !== 'departure') ||
    (state.groundPoint === null && isPastTakeoff(state, firstFix));
  return isStartedEnRoute
    ? resolveSlots(state, slots)
    : createTransition(state);
}

export function applyBriefingTriggers(
  state: FlightState,
  fix: NormalizedFix,
): Transition {
  const canPlay =
    state.flight.state === 'airborne' && isSpeedAbove(fix, FLYING_SPEED_KT);
  const slots = canPlay ? listTriggeredSlots(state, fix) : [];
  const latestSlot = slots.at(-1);
  if (latestSlot === undefined) {
    return createTransition(state);
  }
  return isExpired(state, fix, latestSlot)
    ? resolveSlots(state, slots)
    : resolveSlots(state, slots, latestSlot);
}
