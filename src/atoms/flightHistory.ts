import {atom} from 'jotai';
import {atomWithRefresh} from 'jotai/utils';

import {
  listPastFlightKeys,
  readPastFlight,
  removePastFlight,
} from '@/features/flight/pastFlightStorage';
import type {PastFlight} from '@/models/Flight';

import {restoredFlightStateAtom} from './flightState';
import {servicesAtom} from './services';

/** Newest first. Setting the atom lists the keys again. */
export const pastFlightKeysAtom = atomWithRefresh(get => {
  // Restoring comes first, because it archives a flight that is too old to resume.
  get(restoredFlightStateAtom);
  return listPastFlightKeys(get(servicesAtom).keyValueStore);
});

export const pastFlightCountAtom = atom(get => get(pastFlightKeysAtom).length);

export const lastFlightAtom = atom(get => {
  for (const key of get(pastFlightKeysAtom)) {
    const flight = readPastFlight(get(servicesAtom).keyValueStore, key);
    if (flight) {
      return flight;
    }
  }
  return null;
});

/** Newest first. Reads every record, so start-up must not use it. */
export const pastFlightsAtom = atom(get => {
  const {keyValueStore} = get(servicesAtom);
  return get(pastFlightKeysAtom)
    .map(key => readPastFlight(keyValueStore, key))
    .filter(flight => flight !== undefined);
});

export const deletePastFlightAtom = atom(
  null,
  (get, set, flight: PastFlight) => {
    removePastFlight(get(servicesAtom).keyValueStore, flight);
    set(pastFlightKeysAtom);
  },
);
