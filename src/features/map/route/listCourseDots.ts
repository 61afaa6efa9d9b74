import {geoInterpolate} from 'd3-geo';

import type {Position} from '@/models/Position';
import {calculateDistanceNm} from '@/utils/geo';

import {containsPoint, type Point, type Rect} from '../geometry';
import type {Projection} from '../viewport/projection';

const DOT_SPACING_PT = 11;
/** Dots move in steps of this size, so that most fixes move none. */
const DOT_PRECISION_PT = 0.25;

export interface CoursePoint extends Point {
  /** Counted from the destination, so that a dot stays in place as the aircraft nears it. */
  index: number;
}

/** Dots along the great circle from `from` to `destination`, until it leaves `area`. */
export function listCourseDots(
  from: Position,
  destination: Position,
  projection: Projection,
  area: Rect,
): CoursePoint[] {
  const spacingNm = DOT_SPACING_PT / projection.pointsPerNm;
  const spaceCount = calculateDistanceNm(from, destination) / spacingNm;
  const interpolate = geoInterpolate(
    [destination.lon, destination.lat],
    [from.lon, from.lat],
  );

  const dots: CoursePoint[] = [];
  for (let index = Math.floor(spaceCount); index > 0; index--) {
    const [lon, lat] = interpolate(index / spaceCount);
    const point = projection.project({lat, lon});
    if (!point || !containsPoint(area, point)) {
      break;
    }
    dots.push({
      index,
      x: Math.round(point.x / DOT_PRECISION_PT) * DOT_PRECISION_PT,
      y: Math.round(point.y / DOT_PRECISION_PT) * DOT_PRECISION_PT,
    });
  }
  return dots;
}
