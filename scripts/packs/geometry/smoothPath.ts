import type {Path} from './path';

const CHAIKIN_CUT_FRACTION = 0.25;

/**
 * One pass of Chaikin's corner cutting. `maxCutLength` keeps long segments
 * straight, and makes the result independent of where a tile clipped them.
 */
export function smoothPath(path: Path, maxCutLength: number): number[] {
  const lastX = path[path.length - 2];
  const lastY = path[path.length - 1];
  const isRing = path[0] === lastX && path[1] === lastY;
  const smoothed = isRing ? [] : [path[0], path[1]];
  for (let index = 2; index < path.length; index += 2) {
    const deltaX = path[index] - path[index - 2];
    const deltaY = path[index + 1] - path[index - 1];
    const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    const fraction = Math.min(CHAIKIN_CUT_FRACTION, maxCutLength / length);
    smoothed.push(
      path[index - 2] + deltaX * fraction,
      path[index - 1] + deltaY * fraction,
      path[index] - deltaX * fraction,
      path[index + 1] - deltaY * fraction,
    );
  }
  smoothed.push(...(isRing ? smoothed.slice(0, 2) : [lastX, lastY]));
  return smoothed;
}
