import {SECOND_MS} from '@/constants/time';
import {calculateDistanceNm} from '@/utils/geo';

import {isPictureVisible} from './arrivalPicture';
import {isSpeedBelow} from './fixConditions';
import type {FlightState} from './flightState';
import {calculateRemainingNm} from './routeProgress';
import {
  AIRPORT_RADIUS_NM,
  FLYING_SPEED_KT,
  TERMINAL_AREA_RADIUS_NM,
} from './thresholds';

export type DisplayPage =
  'welcome' | 'far' | 'close' | 'info' | 'crew' | 'picture' | 'arrived';

export const ROTATION_INTERVAL_MS = 20 * SECOND_MS;
const PAGE_PRELOAD_MS = 2 * SECOND_MS;

const ROTATION_PAGES: DisplayPage[] = ['far', 'close', 'info'];
const ROTATION_PAGES_WITH_CREW: DisplayPage[] = [...ROTATION_PAGES, 'crew'];

export function listRotationPages({pageOptions}: FlightState): DisplayPage[] {
  return pageOptions.hasCrewPage ? ROTATION_PAGES_WITH_CREW : ROTATION_PAGES;
}

function isAtDestination({flight, fix}: FlightState): boolean {
  return (
    flight.arrivedAt !== null &&
    fix !== null &&
    (fix.speedKt === null || isSpeedBelow(fix, FLYING_SPEED_KT)) &&
    calculateRemainingNm(flight, fix) <= AIRPORT_RADIUS_NM
  );
}

function isNearEitherAirport({flight, fix}: FlightState): boolean {
  return (
    fix !== null &&
    [flight.origin, flight.destination].some(
      airport => calculateDistanceNm(fix, airport) <= TERMINAL_AREA_RADIUS_NM,
    )
  );
}

/** The page that suspends the rotation, if any. The first rule that applies wins. */
function selectFixedPage(
  state: FlightState,
  nowMs: number,
): DisplayPage | null {
  if (state.flight.state === 'welcome') {
    return 'welcome';
  }
  if (state.flight.pageLock !== 'auto') {
    return state.flight.pageLock;
  }
  if (isAtDestination(state)) {
    return 'arrived';
  }
  if (isPictureVisible(state, nowMs)) {
    return 'picture';
  }
  return isNearEitherAirport(state) ? 'close' : null;
}

/** Restarts the rotation when it resumes, so that its first page gets a full interval. */
export function updateRotation(state: FlightState, nowMs: number): FlightState {
  const rotationStartedAt =
    selectFixedPage(state, nowMs) === null
      ? Math.min(state.rotationStartedAt ?? nowMs, nowMs)
      : null;
  return rotationStartedAt === state.rotationStartedAt
    ? state
    : {...state, rotationStartedAt};
}

export function selectPage(state: FlightState, nowMs: number): DisplayPage {
  const pages = listRotationPages(state);
  const elapsedMs = nowMs - (state.rotationStartedAt ?? nowMs);
  const stepCount = Math.floor(elapsedMs / ROTATION_INTERVAL_MS);
  return selectFixedPage(state, nowMs) ?? pages[stepCount % pages.length];
}

/** The page that is about to replace the current one, so that it can load while hidden. */
export function selectUpcomingPage(
  state: FlightState,
  nowMs: number,
): DisplayPage | null {
  const page = selectPage(state, nowMs + PAGE_PRELOAD_MS);
  return page === selectPage(state, nowMs) ? null : page;
}
