import type {Position} from '@/models/Position';
import {clampValue} from '@/utils/clampValue';
import {EARTH_RADIUS_NM, RADIANS_PER_DEGREE, wrapAngleDeg} from '@/utils/geo';

import type {Point} from './geometry';

/** Keeps the poles, which Mercator sends to infinity, at a finite y. */
const MAX_PROJECTED_LAT = 89.9;

/**
 * Web Mercator coordinates in which the world is the unit square. x leaves
 * [0, 1] where that puts it nearer to `centerLon`, across the antimeridian.
 */
export function convertToMercator(
  {lat, lon}: Position,
  centerLon = lon,
): Point {
  const latRad =
    clampValue(lat, -MAX_PROJECTED_LAT, MAX_PROJECTED_LAT) * RADIANS_PER_DEGREE;
  return {
    x: (centerLon + wrapAngleDeg(lon - centerLon)) / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(latRad)) / (2 * Math.PI),
  };
}

export function convertFromMercator({x, y}: Point): Position {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: wrapAngleDeg((x - 0.5) * 360),
  };
}

/** The ground distance that the world's width stands for at `lat`. */
export function calculateParallelLengthNm(lat: number): number {
  return 2 * Math.PI * EARTH_RADIUS_NM * Math.cos(lat * RADIANS_PER_DEGREE);
}
