import {SECOND_MS} from '@/constants/time';
import type {NormalizedFix} from '@/models/FlightCheckpoint';

import type {FlightState, Transition} from './flightState';
import {calculateRemainingNm} from './routeProgress';
import {TERMINAL_AREA_RADIUS_NM} from './thresholds';
import {createTransition} from './transitions';

const PICTURE_DURATION_MS = 30 * SECOND_MS;
const PICTURE_REMAINING_FRACTION = 0.5;

export function applyPictureTrigger(
  state: FlightState,
  fix: NormalizedFix,
  nowMs: number,
): Transition {
  const {flight, pageOptions, hasShownPicture} = state;
  const remainingNm = calculateRemainingNm(flight, fix);
  const isDue =
    pageOptions.hasArrivalPicture &&
    !hasShownPicture &&
    flight.pageLock === 'auto' &&
    (flight.state === 'ground' || flight.state === 'airborne') &&
    remainingNm <= TERMINAL_AREA_RADIUS_NM &&
    remainingNm < flight.routeDistanceNm * PICTURE_REMAINING_FRACTION;
  if (!isDue) {
    return createTransition(state);
  }
  return {
    state: {...state, hasShownPicture: true, pictureShownAt: nowMs},
    effects: [{type: 'picture_shown'}],
  };
}

export function isPictureVisible(
  {pageOptions, pictureShownAt}: FlightState,
  nowMs: number,
): boolean {
  return (
    pageOptions.hasArrivalPicture &&
    pictureShownAt !== null &&
    nowMs >= pictureShownAt &&
    nowMs < pictureShownAt + PICTURE_DURATION_MS
  );
}
