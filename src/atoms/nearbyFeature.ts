import {dequal} from 'dequal';
import {atom} from 'jotai';
import {selectAtom} from 'jotai/utils';

import {createObservation} from '@/features/map/nearby/createObservation';
import {describeNearbyFeature} from '@/features/map/nearby/describeNearbyFeature';
import {
  updateNearbySelection,
  type NearbySelection,
} from '@/features/map/nearby/updateNearbySelection';

import {logErrorAtom} from './diagnostics';
import {activeFlightAtom} from './flight';
import {isFixStaleAtom} from './flightDisplay';
import {flightClockMsAtom, flightStateAtom} from './flightState';
import {mapSourceAtom} from './map';

/** Null without a current fix. */
export const observationAtom = atom(get => {
  const state = get(flightStateAtom);
  return state?.fix && !get(isFixStaleAtom)
    ? createObservation(state.flight, state.fix, get(flightClockMsAtom))
    : null;
});

const latestSelectionAtom = atom<NearbySelection | null>(null);
const isUpdatingAtom = atom(false);

/** Catches up with the latest observation. Those that arrive while tiles load are skipped. */
export const updateNearbyFeatureAtom = atom(null, async (get, set) => {
  const source = get(mapSourceAtom);
  if (!source || get(isUpdatingAtom)) {
    return;
  }
  set(isUpdatingAtom, true);
  try {
    let observation = get(observationAtom);
    while (
      observation &&
      observation !== get(latestSelectionAtom)?.observation
    ) {
      const selection = await updateNearbySelection(
        get(latestSelectionAtom),
        observation,
        source,
        error => set(logErrorAtom, 'map.readTile', error),
      );
      set(latestSelectionAtom, selection);
      observation = get(observationAtom);
    }
    if (!observation) {
      // Otherwise the old feature would return with the next fix, wherever that is.
      set(latestSelectionAtom, null);
    }
  } finally {
    set(isUpdatingAtom, false);
  }
});

const currentSelectionAtom = atom(get =>
  get(isFixStaleAtom) || !get(mapSourceAtom) ? null : get(latestSelectionAtom),
);

/** The one subject of both map pages. It keeps its identity while it is selected. */
export const nearbyFeatureAtom = selectAtom(
  currentSelectionAtom,
  selection => selection?.feature ?? null,
  dequal,
);

const currentTextAtom = atom(get => {
  const selection = get(currentSelectionAtom);
  const unit = get(activeFlightAtom)?.units.distanceUnit;
  return selection?.feature && unit
    ? describeNearbyFeature(selection.feature, selection.observation, unit)
    : null;
});

/** Keeps its identity until its content changes. */
export const nearbyFeatureTextAtom = selectAtom(
  currentTextAtom,
  text => text,
  dequal,
);
