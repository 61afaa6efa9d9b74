/**
 * A line or ring as x0, y0, x1, y1... with y pointing down. A ring repeats its
 * first vertex. Flat arrays can be shared between worker threads, which is why
 * this directory does not use the GeoJSON libraries.
 */
export type Path = ArrayLike<number>;

export type PathType = 'line' | 'polygon';

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function calculateBounds(path: Path): Bounds {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < path.length; index += 2) {
    minX = Math.min(minX, path[index]);
    maxX = Math.max(maxX, path[index]);
    minY = Math.min(minY, path[index + 1]);
    maxY = Math.max(maxY, path[index + 1]);
  }
  return {minX, minY, maxX, maxY};
}

/** Positive for a clockwise (exterior) ring, negative for a hole. */
export function calculateSignedArea(ring: Path): number {
  let sum = 0;
  for (let index = 2; index < ring.length; index += 2) {
    sum +=
      (ring[index - 2] - ring[index]) * (ring[index - 1] + ring[index + 1]);
  }
  return sum / 2;
}

export function createRectangleRing({minX, minY, maxX, maxY}: Bounds): Path {
  return [minX, minY, maxX, minY, maxX, maxY, minX, maxY, minX, minY];
}

export function reversePath(path: Path): number[] {
  const reversed: number[] = [];
  for (let index = path.length - 2; index >= 0; index -= 2) {
    reversed.push(path[index], path[index + 1]);
  }
  return reversed;
}

/** Multiplies every vertex by `scale`, then adds the offset. */
export function transformPath(
  path: Path,
  scale: number,
  offsetX: number,
  offsetY: number,
): number[] {
  const transformed: number[] = [];
  for (let index = 0; index < path.length; index += 2) {
    transformed.push(
      path[index] * scale + offsetX,
      path[index + 1] * scale + offsetY,
    );
  }
  return transformed;
}

/** Divides every segment into equal parts no longer than `maxSegmentLength`. */
export function densifyPath(path: Path, maxSegmentLength: number): number[] {
  const densified = [path[0], path[1]];
  for (let index = 2; index < path.length; index += 2) {
    const deltaX = path[index] - path[index - 2];
    const deltaY = path[index + 1] - path[index - 1];
    const stepCount = Math.ceil(
      Math.sqrt(deltaX * deltaX + deltaY * deltaY) / maxSegmentLength,
    );
    for (let step = 1; step <= stepCount; step++) {
      densified.push(
        path[index - 2] + (deltaX * step) / stepCount,
        path[index - 1] + (deltaY * step) / stepCount,
      );
    }
  }
  return densified;
}

/** Rounds to integers and removes the repeated vertices that result. */
export function roundPath(path: Path): number[] {
  const rounded = [Math.round(path[0]), Math.round(path[1])];
  for (let index = 2; index < path.length; index += 2) {
    const x = Math.round(path[index]);
    const y = Math.round(path[index + 1]);
    if (
      x !== rounded[rounded.length - 2] ||
      y !== rounded[rounded.length - 1]
    ) {
      rounded.push(x, y);
    }
  }
  return rounded;
}
