import type {Position} from '@/models/Position';
import type {TrailPoint} from '@/models/TrailPoint';
import {
  calculateBearingDeg,
  calculateDistanceNm,
  RADIANS_PER_DEGREE,
  wrapAngleDeg,
} from '@/utils/geo';

const MAX_TRAIL_POINT_COUNT = 1000;
const MAX_POINT_SPACING_NM = 5;
const MAX_LATERAL_DEVIATION_NM = 0.1;
const MAX_ALTITUDE_STEP_FT = 500;

/** How far `position` lies off the line through the last two points, measured as an arc. */
function calculateDeviationNm(trail: TrailPoint[], position: Position): number {
  const [previous, last] = trail.slice(-2);
  const turnDeg = wrapAngleDeg(
    calculateBearingDeg(last, position) -
      calculateBearingDeg(last, previous) +
      180,
  );
  return (
    calculateDistanceNm(last, position) * Math.abs(turnDeg) * RADIANS_PER_DEGREE
  );
}

/** Turns and climbs get more points than level flight. */
export function isSignificantPoint(
  trail: TrailPoint[],
  point: TrailPoint,
): boolean {
  if (trail.length < 2) {
    return true;
  }
  const last = trail[trail.length - 1];
  const altitudeStepFt =
    last.altitudeFt === null || point.altitudeFt === null
      ? 0
      : Math.abs(point.altitudeFt - last.altitudeFt);
  return (
    point.flownDistanceNm - last.flownDistanceNm >= MAX_POINT_SPACING_NM ||
    altitudeStepFt >= MAX_ALTITUDE_STEP_FT ||
    calculateDeviationNm(trail, point) >= MAX_LATERAL_DEVIATION_NM
  );
}

/** Halves the resolution until the trail fits its limit. Both ends are kept. */
export function limitTrail(trail: TrailPoint[]): TrailPoint[] {
  if (trail.length <= MAX_TRAIL_POINT_COUNT) {
    return trail;
  }
  return limitTrail(
    trail.filter((_, index) => index % 2 === 0 || index === trail.length - 1),
  );
}
