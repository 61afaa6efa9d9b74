import type {Path} from './path';

/** Returns the vertex farthest from a segment, if it is beyond `tolerance`. */
function findFarthestIndex(
  path: Path,
  startIndex: number,
  endIndex: number,
  tolerance: number,
): number | null {
  const startX = path[startIndex];
  const startY = path[startIndex + 1];
  const deltaX = path[endIndex] - startX;
  const deltaY = path[endIndex + 1] - startY;
  // A ring's first segment has no length.
  const squaredLength = deltaX * deltaX + deltaY * deltaY || 1;
  let maxSquaredDistance = tolerance * tolerance;
  let farthestIndex = null;
  for (let index = startIndex + 2; index < endIndex; index += 2) {
    const x = path[index] - startX;
    const y = path[index + 1] - startY;
    const fraction = Math.max(
      0,
      Math.min(1, (x * deltaX + y * deltaY) / squaredLength),
    );
    const errorX = x - deltaX * fraction;
    const errorY = y - deltaY * fraction;
    const squaredDistance = errorX * errorX + errorY * errorY;
    if (squaredDistance > maxSquaredDistance) {
      maxSquaredDistance = squaredDistance;
      farthestIndex = index;
    }
  }
  return farthestIndex;
}

/** Douglas-Peucker simplification. */
export function simplifyPath(path: Path, tolerance: number): number[] {
  const simplified = [path[0], path[1]];
  const endIndexes = [path.length - 2];
  let startIndex = 0;
  while (endIndexes.length > 0) {
    const endIndex = endIndexes[endIndexes.length - 1];
    const farthestIndex = findFarthestIndex(
      path,
      startIndex,
      endIndex,
      tolerance,
    );
    if (farthestIndex === null) {
      simplified.push(path[endIndex], path[endIndex + 1]);
      startIndex = endIndex;
      endIndexes.pop();
    } else {
      endIndexes.push(farthestIndex);
    }
  }
  return simplified;
}
