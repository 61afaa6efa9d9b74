import {DAY_MS, SECOND_MS} from '@/constants/time';
import {readRecord, writeRecord} from '@/features/storage/records';
import {
  flightCheckpointSchema,
  type FlightCheckpoint,
} from '@/models/FlightCheckpoint';
import type {KeyValueStore} from '@/services/KeyValueStore';

import {
  resumeFlightState,
  type FlightState,
  type Transition,
} from './flightState';
import {writePastFlight} from './pastFlightStorage';
import {appendTrailPoint, readTrail} from './trailStorage';

const CHECKPOINT_KEY = 'activeFlight';
const CHECKPOINT_INTERVAL_MS = 10 * SECOND_MS;
const MAX_FLIGHT_AGE_MS = DAY_MS;

export function readCheckpoint(
  store: KeyValueStore,
): FlightCheckpoint | undefined {
  return readRecord(store, CHECKPOINT_KEY, flightCheckpointSchema);
}

export function writeCheckpoint(
  store: KeyValueStore,
  state: FlightState,
): void {
  // Parsing strips the fields that are not part of the checkpoint, such as the trail.
  writeRecord(store, CHECKPOINT_KEY, flightCheckpointSchema.parse(state));
}

function getIntervalIndex({fixReceivedAt}: FlightState): number {
  return Math.floor((fixReceivedAt ?? 0) / CHECKPOINT_INTERVAL_MS);
}

/** A fix that only moves the aircraft is saved once per checkpoint interval. */
export function saveTransition(
  store: KeyValueStore,
  previous: FlightState,
  {state, effects}: Transition,
): void {
  if (
    effects.length > 0 ||
    state.flight !== previous.flight ||
    getIntervalIndex(state) !== getIntervalIndex(previous)
  ) {
    writeCheckpoint(store, state);
  }
  for (const effect of effects) {
    if (effect.type === 'trail_point_added') {
      appendTrailPoint(store, state.flight.id, effect.point, effect.index);
    }
  }
}

/** Moves the active flight to the past flights. A failed write leaves it active. */
export function archiveFlight(
  store: KeyValueStore,
  {flight, summary}: FlightCheckpoint,
): void {
  writePastFlight(store, {...flight, ...summary, state: 'ended'});
  store.remove(CHECKPOINT_KEY);
}

/** Returns the flight to resume at launch. One that is too old is archived instead. */
export function restoreFlightState(
  store: KeyValueStore,
  nowMs: number,
): FlightState | null {
  const checkpoint = readCheckpoint(store);
  if (checkpoint === undefined) {
    return null;
  }
  const {id, startedAt} = checkpoint.flight;
  if (nowMs - startedAt <= MAX_FLIGHT_AGE_MS) {
    return resumeFlightState(checkpoint, readTrail(store, id));
  }
  try {
    archiveFlight(store, checkpoint);
  } catch {
    // A full store must not block the launch. The checkpoint remains, so the next launch retries.
  }
  return null;
}
