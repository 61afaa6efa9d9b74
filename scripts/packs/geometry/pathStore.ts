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
      paths.push(coordinates.subarray(offsets[index], offsets[index + 1]));
    }
  }
  return clipPaths(paths, type, query);
}
