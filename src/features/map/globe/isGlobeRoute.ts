import type {Position} from '@/models/Position';
import {
  calculateBearingDeg,
  calculateDistanceNm,
  RADIANS_PER_DEGREE,
} from '@/utils/geo';

const MAX_FLAT_ROUTE_NM = 2500;
const MAX_FLAT_ROUTE_LAT = 70;

/** The greatest absolute latitude on the great circle between `from` and `to`. */
export function calculatePeakLat(from: Position, to: Position): number {
  const outboundRad = calculateBearingDeg(from, to) * RADIANS_PER_DEGREE;
  const inboundRad = calculateBearingDeg(to, from) * RADIANS_PER_DEGREE;
  // The vertex lies between the ends only if both head for the same pole.
  if (
    Math.cos(outboundRad) * Math.cos(inboundRad) <= 0 ||
    calculateDistanceNm(from, to) === 0
  ) {
    return Math.max(Math.abs(from.lat), Math.abs(to.lat));
  }
  // Clairaut's relation.
  const cosPeakLat =
    Math.sin(outboundRad) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return Math.acos(Math.abs(cosPeakLat)) / RADIANS_PER_DEGREE;
}

/** Whether the route is too long or too near a pole for Mercator. */
export function isGlobeRoute(origin: Position, destination: Position): boolean {
  return (
    calculateDistanceNm(origin, destination) > MAX_FLAT_ROUTE_NM ||
    calculatePeakLat(origin, destination) > MAX_FLAT_ROUTE_LAT
  );
}
