import type {Position} from '@/models/Position';
import {RADIANS_PER_DEGREE} from '@/utils/geo';

/** A unit vector from the Earth's centre. x points to 0°N 0°E and z to the North Pole. */
export interface Direction {
  x: number;
  y: number;
  z: number;
}

export function convertToDirection({lat, lon}: Position): Direction {
  const latRad = lat * RADIANS_PER_DEGREE;
  const lonRad = lon * RADIANS_PER_DEGREE;
  return {
    x: Math.cos(latRad) * Math.cos(lonRad),
    y: Math.cos(latRad) * Math.sin(lonRad),
    z: Math.sin(latRad),
  };
}

/** The cosine of the angle between two directions. */
export function calculateDotProduct(first: Direction, second: Direction) {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}
