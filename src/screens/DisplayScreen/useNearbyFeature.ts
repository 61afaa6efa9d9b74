import {useStore} from 'jotai';
import {useEffect} from 'react';

import {
  nearbyFeatureAtom,
  observationAtom,
  updateNearbyFeatureAtom,
} from '@/atoms/nearbyFeature';

import {useAtomValueWhile} from './useAtomValueWhile';

/** Follows the fixes while `isActive`. Only a change of feature re-renders the caller. */
export function useNearbyFeature(isActive: boolean) {
  const store = useStore();

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const updateFeature = () => void store.set(updateNearbyFeatureAtom);
    updateFeature();
    return store.sub(observationAtom, updateFeature);
  }, [isActive, store]);

  return useAtomValueWhile(nearbyFeatureAtom, isActive);
}
