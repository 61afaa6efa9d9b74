import {
  calculateBounds,
  calculateSignedArea,
  type Bounds,
  type Path,
  type PathType,
} from './path';

/** A clipped ring with less of the bounds' area than this has only rounding error. */
const MIN_CLIPPED_AREA_FRACTION = 1e-9;

/** Returns the parts of `path` where `direction * (path[axis] - limit) >= 0`. */
function splitAtLimit(
  path: Path,
  axis: 0 | 1,
  limit: number,
  direction: 1 | -1,
): number[][] {
  const parts: number[][] = [];
  let part: number[] = [];
  let wasInside = direction * (path[axis] - limit) >= 0;
  for (let index = 0; index < path.length; index += 2) {
    const isInside = direction * (path[index + axis] - limit) >= 0;
    if (isInside !== wasInside) {
      const start = path[index - 2 + axis];
      const fraction = (limit - start) / (path[index + axis] - start);
      part.push(
        path[index - 2] + (path[index] - path[index - 2]) * fraction,
        path[index - 1] + (path[index + 1] - path[index - 1]) * fraction,
      );
    }
    if (isInside) {
      part.push(path[index], path[index + 1]);
    } else if (wasInside) {
      parts.push(part);
      part = [];
    }
    wasInside = isInside;
  }
  return wasInside ? [...parts, part] : parts;
}

/** Joins the parts of a ring along the limit (Sutherland-Hodgman). */
function joinRingParts([firstPart, ...otherParts]: number[][]): Path[] {
  return firstPart
    ? [firstPart.concat(...otherParts, firstPart.slice(0, 2))]
    : [];
}

/** A ring that only wraps around the bounds is clipped to a line along them. */
function hasArea(ring: Path, {minX, minY, maxX, maxY}: Bounds): boolean {
  const minArea = (maxX - minX) * (maxY - minY) * MIN_CLIPPED_AREA_FRACTION;
  return Math.abs(calculateSignedArea(ring)) > minArea;
}

function clipPath(path: Path, type: PathType, bounds: Bounds): Path[] {
  const {minX, minY, maxX, maxY} = calculateBounds(path);
  if (
    minX > bounds.maxX ||
    maxX < bounds.minX ||
    minY > bounds.maxY ||
    maxY < bounds.minY
  ) {
    return [];
  }
  const edges = [
    {isCrossed: minX < bounds.minX, axis: 0, limit: bounds.minX, direction: 1},
    {isCrossed: maxX > bounds.maxX, axis: 0, limit: bounds.maxX, direction: -1},
    {isCrossed: minY < bounds.minY, axis: 1, limit: bounds.minY, direction: 1},
    {isCrossed: maxY > bounds.maxY, axis: 1, limit: bounds.maxY, direction: -1},
  ] as const;
  const crossedEdges = edges.filter(({isCrossed}) => isCrossed);
  let clipped = [path];
  for (const {axis, limit, direction} of crossedEdges) {
    const parts = clipped.flatMap(part =>
      splitAtLimit(part, axis, limit, direction),
    );
    clipped = type === 'polygon' ? joinRingParts(parts) : parts;
  }
  return type === 'polygon' && crossedEdges.length > 0
    ? clipped.filter(ring => hasArea(ring, bounds))
    : clipped;
}

/** Rings keep their winding, so holes remain holes under the nonzero rule. */
export function clipPaths(
  paths: Path[],
  type: PathType,
  bounds: Bounds,
): Path[] {
  return paths.flatMap(path => clipPath(path, type, bounds));
}
