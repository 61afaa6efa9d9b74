import {containsRect, intersectsRect, type Rect} from '../geometry';
import type {GeometryPart} from '../pack/MapSource';

/** Cohen-Sutherland outcode bits. */
const LEFT = 1;
const RIGHT = 2;
const ABOVE = 4;
const BELOW = 8;

/**
 * Drops each vertex that lies beyond the same edge of `clip` as both of its
 * neighbours. Fills and strokes stay the same inside `clip`, and coordinates
 * stay integers because no intersection is computed.
 */
function dropHiddenVertices(coordinates: Int16Array, clip: Rect): number[] {
  const {x: minX, y: minY} = clip;
  const maxX = minX + clip.width;
  const maxY = minY + clip.height;
  const {length} = coordinates;
  const kept: number[] = [];
  let keptOutcode = 0;
  let previousOutcode = 0;
  for (let index = 0; index < length; index += 2) {
    const x = coordinates[index];
    const y = coordinates[index + 1];
    const outcode =
      (x < minX ? LEFT : 0) |
      (x > maxX ? RIGHT : 0) |
      (y < minY ? ABOVE : 0) |
      (y > maxY ? BELOW : 0);
    if ((keptOutcode & previousOutcode & outcode) === 0 && index > 0) {
      kept.push(coordinates[index - 2], coordinates[index - 1]);
      keptOutcode = previousOutcode;
    }
    previousOutcode = outcode;
  }
  kept.push(coordinates[length - 2], coordinates[length - 1]);
  return kept;
}

function clipPart({coordinates, bounds}: GeometryPart, clip: Rect) {
  return containsRect(clip, bounds)
    ? coordinates
    : dropHiddenVertices(coordinates, clip);
}

/** The coordinates that draw each of `parts` correctly inside `clip`. */
export function clipParts(parts: readonly GeometryPart[], clip: Rect) {
  return parts
    .filter(part => intersectsRect(clip, part.bounds))
    .map(part => ({
      coordinates: clipPart(part, clip),
      isClosed: part.isClosed,
    }));
}

/** SVG path data that draws `parts` correctly inside `clip`, in tile units. */
export function buildPathData(
  parts: readonly GeometryPart[],
  clip: Rect,
): string {
  // The pairs after the first pair of a moveto are implicit linetos.
  return clipParts(parts, clip)
    .map(part => `M${part.coordinates.join(' ')}${part.isClosed ? 'Z' : ''}`)
    .join('');
}
