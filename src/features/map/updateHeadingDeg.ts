import type {Position} from '@/models/Position';
import {calculateBearingDeg, wrapAngleDeg} from '@/utils/geo';

import type {MapAircraft} from './flightMapProps';
import {projectBearingDeg, type Projection} from './viewport/projection';

const MIN_TURN_DEG = 1;

/**
 * The icon's rotation on screen. It is not wrapped to 360°, so that animating
 * from the previous value turns the short way through north.
 */
export function updateHeadingDeg(
  previousDeg: number | null,
  {position, trackDeg}: Pick<MapAircraft, 'position' | 'trackDeg'>,
  destination: Position,
  projection: Projection,
): number {
  const headingDeg = projectBearingDeg(
    projection,
    position,
    trackDeg ?? calculateBearingDeg(position, destination),
  );
  if (previousDeg === null) {
    return headingDeg;
  }
  const turnDeg = wrapAngleDeg(headingDeg - previousDeg);
  return trackDeg === null || Math.abs(turnDeg) < MIN_TURN_DEG
    ? previousDeg
    : previousDeg + turnDeg;
}
