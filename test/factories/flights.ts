import {writeCheckpoint} from '@/features/flight/activeFlightStorage';
import {createFlightState} from '@/features/flight/flightState';
import {writePastFlight} from '@/features/flight/pastFlightStorage';
import {DAY_MS, MINUTE_MS} from '@/constants/time';
import type {Flight, FlightPlan, PastFlight} from '@/models/Flight';
import type {Position} from '@/models/Position';
import type {PositionFix} from '@/models/PositionFix';
import {DEFAULT_SETTINGS} from '@/models/Settings';
import type {Services} from '@/services/Services';
import {createId} from '@/utils/createId';
import {
  calculateBearingDeg,
  calculateDistanceNm,
  EARTH_RADIUS_NM,
  interpolatePosition,
  RADIANS_PER_DEGREE,
} from '@/utils/geo';
import {KNOTS_PER_METER_PER_SECOND, METERS_PER_FOOT} from '@/utils/units';

import {FARNBOROUGH, ROME_CIAMPINO} from './airports';

export const CRUISE = {speedKt: 300, altitudeFt: 20_000};

type Storage = Pick<Services, 'keyValueStore'>;

interface FixOptions extends Partial<PositionFix> {
  /** Places the fix on the great circle, this far from the destination. */
  remainingNm?: number;
  position?: Position;
  speedKt?: number;
  altitudeFt?: number;
}

export function createFlightPlan(
  overrides: Partial<FlightPlan> = {},
): FlightPlan {
  return {
    origin: FARNBOROUGH,
    destination: ROME_CIAMPINO,
    icon: 'jet',
    units: DEFAULT_SETTINGS.units,
    welcomeEnabled: false,
    welcomeExit: 'speed_40',
    pageLock: 'auto',
    cruiseAltFt: 41_000,
    ...overrides,
  };
}

/** A plan whose destination lies `routeNm` due south of the default origin. */
export function createRoutePlan(
  routeNm: number,
  overrides: Partial<FlightPlan> = {},
): FlightPlan {
  const lat = FARNBOROUGH.lat - routeNm / EARTH_RADIUS_NM / RADIANS_PER_DEGREE;
  const destination = {...ROME_CIAMPINO, lat, lon: FARNBOROUGH.lon};
  return createFlightPlan({destination, ...overrides});
}

/** By default the fix is parked at the origin, at the current time. */
export function createFix(
  options: FixOptions = {},
  {origin, destination}: FlightPlan = createFlightPlan(),
): PositionFix {
  const routeNm = calculateDistanceNm(origin, destination);
  const {
    remainingNm = routeNm,
    position = interpolatePosition(
      origin,
      destination,
      1 - remainingNm / routeNm,
    ),
    speedKt = 0,
    altitudeFt = origin.elevationFt ?? 0,
    ...overrides
  } = options;
  return {
    t: Date.now(),
    lat: position.lat,
    lon: position.lon,
    altM: altitudeFt * METERS_PER_FOOT,
    speedMs: speedKt / KNOTS_PER_METER_PER_SECOND,
    courseDeg: calculateBearingDeg(position, destination),
    hAccM: 8,
    ...overrides,
  };
}

export function seedActiveFlight(
  {keyValueStore}: Storage,
  planOverrides: Partial<FlightPlan> = {},
): Flight {
  const plan = createFlightPlan(planOverrides);
  const state = createFlightState(plan, createId(), Date.now());
  writeCheckpoint(keyValueStore, state);
  return state.flight;
}

export function seedPastFlight(
  {keyValueStore}: Storage,
  overrides: Partial<PastFlight> = {},
): PastFlight {
  const {startedAt = Date.now() - DAY_MS} = overrides;
  const plan = createFlightPlan(overrides);
  const flight: PastFlight = {
    ...createFlightState(plan, createId(), startedAt).flight,
    state: 'ended',
    takeoffAt: startedAt + 10 * MINUTE_MS,
    arrivedAt: startedAt + 135 * MINUTE_MS,
    durationMs: 125 * MINUTE_MS,
    flownDistanceNm: 812,
    peakAltFt: 41_000,
    ...overrides,
  };
  writePastFlight(keyValueStore, flight);
  return flight;
}
