import {densifyPath, type Path} from '../geometry/path';

/** Sets the cells inside the rings to `value`. Cell centres have integer coordinates. */
export function fillRings(
  mask: Float32Array | Uint8Array | Uint16Array,
  width: number,
  rings: Path[],
  value = 1,
): void {
  const height = mask.length / width;
  const crossingsByRow = new Array<number[]>(height);
  for (const ring of rings) {
    for (let index = 2; index < ring.length; index += 2) {
      const startY = ring[index - 1];
      const endY = ring[index + 1];
      const firstRow = Math.max(0, Math.ceil(Math.min(startY, endY)));
      const endRow = Math.min(height, Math.max(startY, endY));
      for (let row = firstRow; row < endRow; row++) {
        const fraction = (row - startY) / (endY - startY);
        const x = ring[index - 2] + (ring[index] - ring[index - 2]) * fraction;
        crossingsByRow[row] ??= [];
        crossingsByRow[row].push(Math.max(0, Math.min(width, Math.ceil(x))));
      }
    }
  }
  crossingsByRow.forEach((columns, row) => {
    columns.sort((left, right) => left - right);
    for (let index = 1; index < columns.length; index += 2) {
      mask.fill(
        value,
        row * width + columns[index - 1],
        row * width + columns[index],
      );
    }
  });
}

const STROKE_STEP_CELLS = 0.5;

/** Draws antialiased lines, about one cell wide, with a peak value of 1. */
export function strokePaths(
  mask: Float32Array,
  width: number,
  paths: Path[],
): void {
  const height = mask.length / width;
  for (const path of paths) {
    const points = densifyPath(path, STROKE_STEP_CELLS);
    for (let index = 0; index < points.length; index += 2) {
      const column = Math.floor(points[index]);
      const row = Math.floor(points[index + 1]);
      if (column >= 0 && column < width - 1 && row >= 0 && row < height - 1) {
        const x = points[index] - column;
        const y = points[index + 1] - row;
        const top = row * width + column;
        const bottom = top + width;
        mask[top] = Math.max(mask[top], (1 - x) * (1 - y));
        mask[top + 1] = Math.max(mask[top + 1], x * (1 - y));
        mask[bottom] = Math.max(mask[bottom], (1 - x) * y);
        mask[bottom + 1] = Math.max(mask[bottom + 1], x * y);
      }
    }
  }
}
