import {HOUR_MS, SECOND_MS} from '@/constants/time';
import {TERMINAL_AREA_RADIUS_NM} from '@/features/flight/thresholds';
import type {FlightPlan} from '@/models/Flight';

import {
  calculateAirportDistanceNm,
  calculateRouteNm,
  isOnGround,
  type SimulatedAircraft,
} from './simulatedAircraft';

const GROUND_RATE = 6;
const AIRBORNE_DURATION_MS = 270 * SECOND_MS;
/** Leaves time for the briefings and the arrival picture on a long route. */
const MIN_TERMINAL_TIME_FRACTION = 0.4;

/** Simulated seconds per second, such that any route plays in about five minutes. */
export function calculateAutoRate(
  aircraft: SimulatedAircraft,
  plan: FlightPlan,
): number {
  if (isOnGround(aircraft, plan) || aircraft.speedKt === 0) {
    return GROUND_RATE;
  }
  const routeNm = calculateRouteNm(aircraft, plan);
  const terminalNm = Math.min(routeNm, 2 * TERMINAL_AREA_RADIUS_NM);
  const terminalFraction = Math.max(
    MIN_TERMINAL_TIME_FRACTION,
    terminalNm / routeNm,
  );
  const playbackNmPerMs =
    calculateAirportDistanceNm(aircraft, plan) <= TERMINAL_AREA_RADIUS_NM
      ? terminalNm / (AIRBORNE_DURATION_MS * terminalFraction)
      : (routeNm - terminalNm) /
        (AIRBORNE_DURATION_MS * (1 - terminalFraction));
  return (playbackNmPerMs * HOUR_MS) / aircraft.speedKt;
}
