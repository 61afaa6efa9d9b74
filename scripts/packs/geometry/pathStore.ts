import {createSharedArray} from '../createSharedArray';
import {clipPaths} from './clipPaths';
import {calculateBounds, type Bounds, type Path, type PathType} from './path';

/** Paths in shared memory, which every worker thread reads without a copy. */
export interface PathStore {
  type: PathType;
  coordinates: Float32Array;
  /** Where each path starts in `coordinates`, then where the last one ends. */
  offsets: Uint32Array;
  /** minX, minY, maxX and maxY of each path. */
  bounds: Float32Array;
}

export function createPathStore(paths: Path[], type: PathType): PathStore {
  const coordinateCount = paths.reduce((sum, path) => sum + path.length, 0);
  const coordinates = createSharedArray(Float32Array, coordinateCount);
  const offsets = createSharedArray(Uint32Array, paths.length + 1);
  const bounds = createSharedArray(Float32Array, paths.length * 4);
  paths.forEach((path, index) => {
    const {minX, minY, maxX, maxY} = calculateBounds(path);
    bounds.set([minX, minY, maxX, maxY], index * 4);
    coordinates.set(path, offsets[index]);
    offsets[index + 1] = offsets[index] + path.length;
  });
  return {type, coordinates, offsets, bounds};
}

/** The Cohen-Sutherland code: one bit for each side of `bounds` that a point is beyond. */
function calculateOutcode(x: number, y: number, bounds: Bounds): number {
  return (
    (x < bounds.minX ? 1 : 0) +
    (x > bounds.maxX ? 2 : 0) +
    (y < bounds.minY ? 4 : 0) +
    (y > bounds.maxY ? 8 : 0)
  );
}

/**
 * Keeps only the ends of each run of vertices with one nonzero outcode. The
 * result clips to the same shape, without copying a long path once per side.
 */
function dropOutsideVertices(path: Float32Array, bounds: Bounds): Path {
  const keptCoordinates = [path[0], path[1]];
  let previousOutcode = calculateOutcode(path[0], path[1], bounds);
  let outcode = calculateOutcode(path[2], path[3], bounds);
  for (let index = 2; index < path.length - 2; index += 2) {
    const nextOutcode = calculateOutcode(
      path[index + 2],
      path[index + 3],
      bounds,
    );
    if (
      outcode === 0 ||
      outcode !== previousOutcode ||
      outcode !== nextOutcode
    ) {
      keptCoordinates.push(path[index], path[index + 1]);
    }
    previousOutcode = outcode;
    outcode = nextOutcode;
  }
  keptCoordinates.push(path[path.length - 2], path[path.length - 1]);
  return keptCoordinates;
}

/** Returns the stored paths, clipped to the given bounds. */
export function queryPathStore(
  {type, coordinates, offsets, bounds}: PathStore,
  query: Bounds,
): Path[] {
  const paths: Path[] = [];
  for (let index = 0; index < offsets.length - 1; index++) {
    if (
      bounds[index * 4] <= query.maxX &&
      bounds[index * 4 + 1] <= query.maxY &&
      bounds[index * 4 + 2] >= query.minX &&
      bounds[index * 4 + 3] >= query.minY
    ) {
      const path = coordinates.subarray(offsets[index], offsets[index + 1]);
      paths.push(dropOutsideVertices(path, query));
    }
  }
  return clipPaths(paths, type, query);
}
