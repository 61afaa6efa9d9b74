import {RADIANS_PER_DEGREE} from '@/utils/geo';

import type {GeometryPart} from '../pack/MapSource';
import {GLOBE_UNITS_PER_DEGREE} from '../tileSchema';
import type {GlobeProjection} from './globeProjection';
import {convertFromGlobeUnits} from './globeTile';

/** Projected coordinates are integers, which convert to path data fastest. */
export const PATH_UNITS_PER_POINT = 4;
const RADIANS_PER_UNIT = RADIANS_PER_DEGREE / GLOBE_UNITS_PER_DEGREE;

/**
 * Projects `part` from globe units to path units, or returns null if all of it
 * is on the far side. Hidden vertices move out to the limb, which clips a shape
 * much smaller than a hemisphere at a fraction of d3-geo's cost.
 */
export function projectPart(
  part: GeometryPart,
  {axes: {right, up, front}, disc, getDepth}: GlobeProjection,
): GeometryPart | null {
  const {coordinates: source, bounds, isClosed} = part;
  const maxSpanRad = (bounds.width + bounds.height) * RADIANS_PER_UNIT;
  if (getDepth(convertFromGlobeUnits(bounds)) < -maxSpanRad) {
    return null;
  }

  const {sin, cos, hypot, round} = Math;
  const centerX = disc.center.x * PATH_UNITS_PER_POINT;
  const centerY = disc.center.y * PATH_UNITS_PER_POINT;
  const radius = disc.radiusPt * PATH_UNITS_PER_POINT;
  const coordinates = new Int16Array(source.length);
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  let hasVisibleVertex = false;
  for (let index = 0; index < source.length; index += 2) {
    const lonRad = source[index] * RADIANS_PER_UNIT - Math.PI;
    const colatitudeRad = source[index + 1] * RADIANS_PER_UNIT;
    const cosLat = sin(colatitudeRad);
    const x = cosLat * cos(lonRad);
    const y = cosLat * sin(lonRad);
    const z = cos(colatitudeRad);

    const rightward = x * right.x + y * right.y + z * right.z;
    const upward = x * up.x + y * up.y + z * up.z;
    const isVisible = x * front.x + y * front.y + z * front.z > 0;
    const scale = isVisible ? radius : radius / hypot(rightward, upward);
    const pathX = round(centerX + rightward * scale);
    const pathY = round(centerY - upward * scale);

    coordinates[index] = pathX;
    coordinates[index + 1] = pathY;
    hasVisibleVertex ||= isVisible;
    minX = pathX < minX ? pathX : minX;
    maxX = pathX > maxX ? pathX : maxX;
    minY = pathY < minY ? pathY : minY;
    maxY = pathY > maxY ? pathY : maxY;
  }
  const size = {width: maxX - minX, height: maxY - minY};
  return hasVisibleVertex
    ? {coordinates, isClosed, bounds: {x: minX, y: minY, ...size}}
    : null;
}
