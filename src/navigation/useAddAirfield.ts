import {useStore} from 'jotai';

import {customAirportsAtom} from '@/atoms/airports';
import type {Airport} from '@/models/Airport';

import {useAppNavigation} from './useAppNavigation';

/** Returns a function that opens the airfield form, and calls `onAdded` on return if it was saved. */
export function useAddAirfield() {
  const store = useStore();
  const navigation = useAppNavigation();

  return (initialName: string, onAdded: (airport: Airport) => void) => {
    const previousAirports = new Set(store.get(customAirportsAtom));
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      const addedAirport = store
        .get(customAirportsAtom)
        .find(airport => !previousAirports.has(airport));
      if (addedAirport) {
        onAdded(addedAirport);
      }
    });
    navigation.navigate('AirportForm', {initialName});
  };
}
