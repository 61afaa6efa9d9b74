import type {Flight} from '@/models/Flight';
import type {Position} from '@/models/Position';
import {calculateDistanceNm} from '@/utils/geo';

import type {FlightState} from './flightState';

export function calculateRemainingNm(
  flight: Flight,
  position: Position,
): number {
  return calculateDistanceNm(position, flight.destination);
}

/** The distance from where the take-off began, or from the origin when that was not seen. */
export function calculateDepartureDistanceNm(
  {flight, groundPoint}: FlightState,
  position: Position,
): number {
  return calculateDistanceNm(groundPoint ?? flight.origin, position);
}

/** From 0 to 1, over the whole flight including any part before a change of destination. */
export function calculateProgress({
  flight,
  fix,
  routeOffsetNm,
}: FlightState): number {
  const totalNm = routeOffsetNm + flight.routeDistanceNm;
  return fix === null || totalNm === 0
    ? 0
    : Math.max(0, 1 - calculateRemainingNm(flight, fix) / totalNm);
}
