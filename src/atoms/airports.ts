import {atom} from 'jotai';
import {z} from 'zod';

import {airportSchema, type Airport} from '@/models/Airport';

import {createCollectionAtoms} from './createCollectionAtoms';
import {createRecordAtom} from './createRecordAtom';

const MAX_RECENT_AIRPORT_COUNT = 6;

const customAirportAtoms = createCollectionAtoms('airport/', airportSchema);

export const customAirportsAtom = customAirportAtoms.itemsAtom;
export const saveCustomAirportAtom = customAirportAtoms.saveItemAtom;
export const removeCustomAirportAtom = customAirportAtoms.removeItemAtom;

/** The airports of the latest flights, newest first. */
export const recentAirportIdsAtom = createRecordAtom(
  'recentAirportIds',
  z.array(z.string()),
  [],
);

export const addRecentAirportsAtom = atom(
  null,
  (get, set, airports: Airport[]) => {
    const airportIds = new Set([
      ...airports.map(({id}) => id),
      ...get(recentAirportIdsAtom),
    ]);
    set(
      recentAirportIdsAtom,
      [...airportIds].slice(0, MAX_RECENT_AIRPORT_COUNT),
    );
  },
);
