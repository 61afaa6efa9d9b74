import type {NormalizedFix} from '@/models/FlightCheckpoint';
import type {Flight} from '@/models/Flight';
import {calculateDistanceNm} from '@/utils/geo';

/** For flight below the nearer airport, or at an unknown altitude. */
const MIN_AIRBORNE_HEIGHT_FT = 1000;

/** Height above the ground, which is taken to be level with the nearer end of the route. */
export function estimateHeightFt(
  {state, origin, destination}: Flight,
  fix: NormalizedFix,
): number {
  if (state !== 'airborne') {
    return 0;
  }
  const {elevationFt} =
    calculateDistanceNm(fix, origin) < calculateDistanceNm(fix, destination)
      ? origin
      : destination;
  return Math.max(
    MIN_AIRBORNE_HEIGHT_FT,
    (fix.altitudeFt ?? 0) - (elevationFt ?? 0),
  );
}
