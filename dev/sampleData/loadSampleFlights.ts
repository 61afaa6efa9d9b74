import {DAY_MS} from '@/constants/time';
import {
  findAirportByCode,
  loadAirportDatabase,
} from '@/features/airports/airportDatabase';
import {
  createFlightState,
  type FlightState,
} from '@/features/flight/flightState';
import {writePastFlight} from '@/features/flight/pastFlightStorage';
import {reduceFlight} from '@/features/flight/reduceFlight';
import {appendTrailPoint, readTrail} from '@/features/flight/trailStorage';
import {flightPlanSchema} from '@/models/Flight';
import {DEFAULT_SETTINGS} from '@/models/Settings';
import type {KeyValueStore} from '@/services/KeyValueStore';

import {
  advanceAircraft,
  parkAircraft,
  toPositionFix,
} from '../simulation/simulatedAircraft';

const SAMPLE_ROUTES = [
  {origin: 'EGLF', destination: 'LSZS', ageDays: 40},
  {origin: 'LSZS', destination: 'LFPB', ageDays: 33},
  {origin: 'LFPB', destination: 'LFMN', ageDays: 6},
  {origin: 'LFMN', destination: 'EGLF', ageDays: 2},
];

function simulateFlight(initialState: FlightState): FlightState {
  const {flight} = initialState;
  let state = initialState;
  let aircraft = parkAircraft(flight.origin, flight.startedAt);
  while (state.flight.state !== 'arrived') {
    aircraft = advanceAircraft(aircraft, flight);
    const fix = toPositionFix(aircraft);
    state = reduceFlight(state, {
      type: 'fix_received',
      fix,
      nowMs: fix.t,
    }).state;
  }
  return state;
}

/** Skips the sample flights that are already stored. */
export async function loadSampleFlights(store: KeyValueStore): Promise<void> {
  const database = await loadAirportDatabase();
  for (const {origin, destination, ageDays} of SAMPLE_ROUTES) {
    const id = `sample-${origin}-${destination}`;
    if (readTrail(store, id).length > 0) {
      continue;
    }
    const plan = flightPlanSchema.parse({
      origin: findAirportByCode(database, origin),
      destination: findAirportByCode(database, destination),
      icon: 'jet',
      units: DEFAULT_SETTINGS.units,
      welcomeEnabled: true,
      welcomeExit: 'speed_40',
      pageLock: 'auto',
      cruiseAltFt: 41_000,
    });
    const startedAt = Date.now() - ageDays * DAY_MS;
    const {flight, summary, trail} = simulateFlight(
      createFlightState(plan, id, startedAt),
    );
    trail.forEach((point, index) => appendTrailPoint(store, id, point, index));
    writePastFlight(store, {...flight, ...summary, state: 'ended'});
  }
}
