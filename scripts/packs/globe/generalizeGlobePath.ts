import {GLOBE_UNITS_PER_DEGREE} from '@/features/map/tileSchema';

import {densifyPath, roundPath, type Path} from '../geometry/path';
import {simplifyPath} from '../geometry/simplifyPath';

/** The renderer joins projected vertices by straight lines, which would cut across a long parallel. */
const MAX_SEGMENT_LENGTH = 4 * GLOBE_UNITS_PER_DEGREE;

export function generalizeGlobePath(path: Path, tolerance: number): Path {
  return roundPath(
    densifyPath(simplifyPath(path, tolerance), MAX_SEGMENT_LENGTH),
  );
}
