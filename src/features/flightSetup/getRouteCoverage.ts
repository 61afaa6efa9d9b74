import type {BoundingBox, Position} from '@/models/Position';
import {isInsideBoundingBox, sampleGreatCircle} from '@/utils/geo';

const SAMPLE_STEP_NM = 25;

/** Tests the whole great circle, which can leave a region that holds both its ends. */
export function getRouteCoverage(
  origin: Position,
  destination: Position,
  coverage: BoundingBox,
): 'inside' | 'partial' | 'outside' {
  const positions = sampleGreatCircle(origin, destination, SAMPLE_STEP_NM);
  const isCovered = (position: Position) =>
    isInsideBoundingBox(position, coverage);
  if (positions.every(isCovered)) {
    return 'inside';
  }
  return positions.some(isCovered) ? 'partial' : 'outside';
}
