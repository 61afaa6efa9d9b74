import {dequal} from 'dequal';
import {atom} from 'jotai';
import {selectAtom} from 'jotai/utils';

import {
  calculateMetrics,
  UNKNOWN_METRICS,
} from '@/features/flight/calculateMetrics';
import {EMPTY_SUMMARY} from '@/features/flight/flightState';
import {formatMetrics} from '@/features/flight/formatMetrics';
import {getGpsStatus} from '@/features/flight/getGpsStatus';
import {
  listRotationPages,
  selectPage,
  selectUpcomingPage,
  type DisplayPage,
} from '@/features/flight/selectPage';
import type {TrailPoint} from '@/models/TrailPoint';

import {activeFlightAtom} from './flight';
import {flightClockMsAtom, flightStateAtom} from './flightState';
import {gpsAccessAtom, gpsWatchStartedAtAtom} from './gpsAccess';
import {settingsAtom} from './settings';

// Each atom has a value without an active flight, because the pages outlive it by one render.

const EMPTY_TRAIL: TrailPoint[] = [];
const NO_PAGES: DisplayPage[] = [];

export const displayPageAtom = atom(get => {
  const state = get(flightStateAtom);
  return state ? selectPage(state, get(flightClockMsAtom)) : 'info';
});

export const upcomingPageAtom = atom(get => {
  const state = get(flightStateAtom);
  return state && selectUpcomingPage(state, get(flightClockMsAtom));
});

/** Empty while the rotation is suspended. */
export const rotationPagesAtom = atom(get => {
  const state = get(flightStateAtom);
  return state && state.rotationStartedAt !== null
    ? listRotationPages(state)
    : NO_PAGES;
});

export const trailAtom = atom(
  get => get(flightStateAtom)?.trail ?? EMPTY_TRAIL,
);

export const aircraftAtom = atom(get => get(flightStateAtom)?.aircraft ?? null);

export const flightSummaryAtom = atom(
  get => get(flightStateAtom)?.summary ?? EMPTY_SUMMARY,
);

export const flightMetricsAtom = atom(get => {
  const state = get(flightStateAtom);
  return state ? calculateMetrics(state) : UNKNOWN_METRICS;
});

export const flightValuesAtom = atom(get => {
  const {units} = get(activeFlightAtom) ?? get(settingsAtom);
  return formatMetrics(get(flightMetricsAtom), units);
});

const currentGpsStatusAtom = atom(get => {
  const state = get(flightStateAtom);
  const inputs = {
    ...get(gpsAccessAtom),
    watchStartedAt: get(gpsWatchStartedAtAtom),
    fixReceivedAt: state?.fixReceivedAt ?? null,
    accuracyM: state?.fix?.accuracyM ?? null,
  };
  return getGpsStatus(inputs, get(flightClockMsAtom));
});

/** Keeps its identity until its content changes. */
export const gpsStatusAtom = selectAtom(
  currentGpsStatusAtom,
  status => status,
  dequal,
);

export const isFixStaleAtom = atom(get => {
  const {kind} = get(gpsStatusAtom);
  return kind !== 'ok' && kind !== 'weak';
});
