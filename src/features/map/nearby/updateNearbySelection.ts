import {SECOND_MS} from '@/constants/time';
import {calculateDistanceNm} from '@/utils/geo';

import type {ErrorListener, MapSource} from '../pack/MapSource';
import {findNearbyFeature} from './findNearbyFeature';
import {
  loadSurroundings,
  SURROUNDINGS_RADIUS_NM,
  type Surroundings,
} from './loadSurroundings';
import type {NearbyFeature} from './NearbyFeature';
import type {Observation} from './createObservation';

const MIN_FEATURE_DURATION_MS = 20 * SECOND_MS;
/** No aircraft flies this far in the minimum duration. After such a jump the feature is out of sight. */
const JUMP_DISTANCE_NM = 25;

export interface NearbySelection {
  feature: NearbyFeature | null;
  /** The observation at which `feature` was chosen. */
  firstObservation: Observation;
  observation: Observation;
  surroundings: Surroundings;
}

function isHeld(
  {feature, firstObservation}: NearbySelection,
  {position, nowMs}: Observation,
): boolean {
  // The duration is negative after the clock has been set back.
  const durationMs = Math.abs(nowMs - firstObservation.nowMs);
  return (
    feature !== null &&
    durationMs < MIN_FEATURE_DURATION_MS &&
    calculateDistanceNm(firstObservation.position, position) < JUMP_DISTANCE_NM
  );
}

async function updateSurroundings(
  previous: Surroundings | null,
  {position}: Observation,
  source: MapSource,
  onError?: ErrorListener,
): Promise<Surroundings> {
  return previous?.source === source &&
    calculateDistanceNm(previous.center, position) <= SURROUNDINGS_RADIUS_NM
    ? previous
    : loadSurroundings(source, position, previous, onError);
}

/** Keeps a feature for the minimum duration, and reads tiles only every few miles. */
export async function updateNearbySelection(
  previous: NearbySelection | null,
  observation: Observation,
  source: MapSource,
  onError?: ErrorListener,
): Promise<NearbySelection> {
  if (previous && isHeld(previous, observation)) {
    return {...previous, observation};
  }
  const surroundings = await updateSurroundings(
    previous?.surroundings ?? null,
    observation,
    source,
    onError,
  );
  const current = previous?.feature ?? null;
  const feature = findNearbyFeature(surroundings, observation, current);
  const isUnchanged =
    feature?.kind === current?.kind && feature?.name === current?.name;
  const firstObservation =
    previous && isUnchanged ? previous.firstObservation : observation;
  return {feature, firstObservation, observation, surroundings};
}
