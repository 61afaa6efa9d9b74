import {atom} from 'jotai';
import {atomWithDefault} from 'jotai/utils';

import {restoreFlightState} from '@/features/flight/activeFlightStorage';

import {servicesAtom} from './services';

/** Evaluated once per launch. */
export const restoredFlightStateAtom = atom(get => {
  const {keyValueStore, clock} = get(servicesAtom);
  return restoreFlightState(keyValueStore, clock.getTimeMs());
});

/** Changes with every fix. Components read the narrower atoms derived from it. */
export const flightStateAtom = atomWithDefault(get =>
  get(restoredFlightStateAtom),
);

/** The clock time of the latest flight event. */
export const flightClockMsAtom = atomWithDefault(get =>
  get(servicesAtom).clock.getTimeMs(),
);
