import {airportSchema} from '@/models/Airport';

import {createCollectionAtoms} from './createCollectionAtoms';

const customAirportAtoms = createCollectionAtoms('airport/', airportSchema);

export const customAirportsAtom = customAirportAtoms.itemsAtom;
export const saveCustomAirportAtom = customAirportAtoms.saveItemAtom;
