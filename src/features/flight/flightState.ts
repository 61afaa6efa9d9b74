import type {Airport} from '@/models/Airport';
import {BRIEFING_SLOTS, type BriefingSlot} from '@/models/Briefing';
import type {
  Flight,
  FlightPlan,
  FlightSummary,
  PageLock,
} from '@/models/Flight';
import type {FlightCheckpoint} from '@/models/FlightCheckpoint';
import type {PositionFix} from '@/models/PositionFix';
import type {TrailPoint} from '@/models/TrailPoint';
import {calculateDistanceNm} from '@/utils/geo';

import {EMPTY_FIX_FILTER, type FixFilter} from './filterFix';

export interface PageOptions {
  hasCrewPage: boolean;
  hasArrivalPicture: boolean;
}

export interface FlightState extends FlightCheckpoint {
  trail: TrailPoint[];
  filter: FixFilter;
  pageOptions: PageOptions;
  /** Null before the arrival picture, and once a restart or the operator has interrupted it. */
  pictureShownAt: number | null;
  /** Null while a rule holds the display on one page. */
  rotationStartedAt: number | null;
}

export type FlightAction =
  | {type: 'fix_received'; fix: PositionFix}
  | {type: 'clock_ticked'}
  | {type: 'page_options_changed'; pageOptions: PageOptions}
  | {type: 'page_lock_changed'; pageLock: PageLock}
  | {type: 'destination_changed'; destination: Airport};

/** `nowMs` is clock time. It drives timeouts and rotation, never physics. */
export type FlightEvent = FlightAction & {nowMs: number};

type FlightEffect =
  | {type: 'state_changed'; state: Flight['state']}
  | {type: 'briefing_due'; slot: BriefingSlot}
  | {type: 'briefing_missed'; slot: BriefingSlot}
  | {type: 'picture_shown'}
  | {type: 'trail_point_added'; point: TrailPoint; index: number};

export interface Transition {
  state: FlightState;
  effects: FlightEffect[];
}

export const EMPTY_SUMMARY: FlightSummary = {
  durationMs: null,
  flownDistanceNm: 0,
  peakAltFt: null,
};

export function resumeFlightState(
  checkpoint: FlightCheckpoint,
  trail: TrailPoint[],
): FlightState {
  return {
    ...checkpoint,
    trail,
    filter: EMPTY_FIX_FILTER,
    pageOptions: {hasCrewPage: false, hasArrivalPicture: false},
    pictureShownAt: null,
    rotationStartedAt: null,
  };
}

export function createFlightState(
  plan: FlightPlan,
  id: string,
  startedAt: number,
): FlightState {
  const checkpoint: FlightCheckpoint = {
    flight: {
      ...plan,
      id,
      state: plan.welcomeEnabled ? 'welcome' : 'ground',
      startedAt,
      takeoffAt: null,
      arrivedAt: null,
      routeDistanceNm: calculateDistanceNm(plan.origin, plan.destination),
    },
    summary: EMPTY_SUMMARY,
    fix: null,
    fixReceivedAt: null,
    aircraft: null,
    groundPoint: null,
    routeOffsetNm: 0,
    pendingSlots: [...BRIEFING_SLOTS],
    hasShownPicture: false,
    trailPointCount: 0,
  };
  return resumeFlightState(checkpoint, []);
}

export function updateFlight(
  state: FlightState,
  changes: Partial<Flight>,
): FlightState {
  return {...state, flight: {...state.flight, ...changes}};
}

export function hasTakenOff({state}: Flight): boolean {
  return state === 'airborne' || state === 'arrived';
}
