import {blur2} from 'd3-array';

// These take whole grids because tsx compiles every imported call to a getter,
// which would dominate a per-cell loop.

/** Blurs a square grid in place. `radius` is in cells and may be fractional. */
export function blurGrid(values: Float32Array, radius: number): Float32Array {
  blur2({data: values, width: Math.sqrt(values.length)}, radius);
  return values;
}

/** Maps values smoothly from 0 at `start` to 1 at `end`, which may be lower. */
export function mapSmoothstep(
  values: Float32Array,
  start: number,
  end: number,
): Float32Array {
  const steps = new Float32Array(values.length);
  for (let index = 0; index < values.length; index++) {
    const fraction = (values[index] - start) / (end - start);
    if (fraction > 0) {
      steps[index] =
        fraction < 1 ? fraction * fraction * (3 - 2 * fraction) : 1;
    }
  }
  return steps;
}

/** Removes `margin` cells from every side of a square grid. */
export function cropGrid(values: Float32Array, margin: number): Float32Array {
  const size = Math.sqrt(values.length);
  const croppedSize = size - 2 * margin;
  const cropped = new Float32Array(croppedSize * croppedSize);
  for (let row = 0; row < croppedSize; row++) {
    const offset = (margin + row) * size + margin;
    cropped.set(
      values.subarray(offset, offset + croppedSize),
      row * croppedSize,
    );
  }
  return cropped;
}

/** Averages each 2 x 2 block of a square grid. */
export function halveGrid(values: Float32Array): Float32Array {
  const size = Math.round(Math.sqrt(values.length));
  const halved = new Float32Array(values.length / 4);
  let halvedIndex = 0;
  for (let row = 0; row < size; row += 2) {
    for (let index = row * size; index < (row + 1) * size; index += 2) {
      halved[halvedIndex++] =
        (values[index] +
          values[index + 1] +
          values[index + size] +
          values[index + size + 1]) /
        4;
    }
  }
  return halved;
}
