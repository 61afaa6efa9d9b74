import {atom} from 'jotai';

import {createBriefingUtterance} from '@/features/briefings/createBriefingUtterance';
import {
  archiveFlight,
  saveTransition,
  writeCheckpoint,
} from '@/features/flight/activeFlightStorage';
import {
  createFlightState,
  type FlightAction,
} from '@/features/flight/flightState';
import {reduceFlight} from '@/features/flight/reduceFlight';
import type {BriefingSlot} from '@/models/Briefing';
import type {FlightPlan} from '@/models/Flight';
import type {KeyValueStore} from '@/services/KeyValueStore';
import {createId} from '@/utils/createId';

import {briefingsAtom} from './briefings';
import {logErrorAtom} from './diagnostics';
import {pastFlightKeysAtom} from './flightHistory';
import {flightClockMsAtom, flightStateAtom} from './flightState';
import {servicesAtom} from './services';
import {settingsAtom} from './settings';
import {enqueueSpeechAtom} from './speech';

export const activeFlightAtom = atom(
  get => get(flightStateAtom)?.flight ?? null,
);

/** A failed write is only logged: the display continues from memory. */
const persistFlightAtom = atom(
  null,
  (get, set, writeToStore: (store: KeyValueStore) => void) => {
    try {
      writeToStore(get(servicesAtom).keyValueStore);
    } catch (error) {
      set(logErrorAtom, 'flight.save', error);
    }
  },
);

/** Throws when the write fails, and the flight then stays active. */
export const endFlightAtom = atom(null, (get, set) => {
  const state = get(flightStateAtom);
  if (state !== null) {
    archiveFlight(get(servicesAtom).keyValueStore, state);
    set(flightStateAtom, null);
    set(pastFlightKeysAtom);
  }
});

export const startFlightAtom = atom(null, (get, set, plan: FlightPlan) => {
  set(endFlightAtom);
  const nowMs = get(servicesAtom).clock.getTimeMs();
  const state = createFlightState(plan, createId(), nowMs);
  set(flightStateAtom, state);
  set(persistFlightAtom, store => writeCheckpoint(store, state));
});

/** A write atom, so that a component can read the current values without subscribing to fixes. */
export const getBriefingUtteranceAtom = atom(
  null,
  (get, _set, slot: BriefingSlot) => {
    const state = get(flightStateAtom);
    const briefing = get(briefingsAtom)[slot];
    const nowMs = get(servicesAtom).clock.getTimeMs();
    return state && createBriefingUtterance(slot, briefing, state, nowMs);
  },
);

const announceBriefingAtom = atom(null, (get, set, slot: BriefingSlot) => {
  const utterance = set(getBriefingUtteranceAtom, slot);
  const isAudible =
    get(briefingsAtom)[slot].enabled && !get(settingsAtom).briefingsMuted;
  if (utterance && isAudible) {
    set(enqueueSpeechAtom, utterance);
  }
});

/** Runs the reducer, then its effects. */
export const dispatchFlightActionAtom = atom(
  null,
  (get, set, action: FlightAction) => {
    const previous = get(flightStateAtom);
    if (previous === null) {
      return;
    }
    const nowMs = get(servicesAtom).clock.getTimeMs();
    const transition = reduceFlight(previous, {...action, nowMs});
    set(flightClockMsAtom, nowMs);
    set(flightStateAtom, transition.state);
    // Saving comes before speaking, so a crash cannot repeat a briefing.
    set(persistFlightAtom, store =>
      saveTransition(store, previous, transition),
    );
    for (const effect of transition.effects) {
      if (effect.type === 'briefing_due') {
        set(announceBriefingAtom, effect.slot);
      }
    }
  },
);
