import {blur} from 'd3-array';

/** d3's blur applies a box filter this many times. */
const BOX_PASS_COUNT = 3;

/** What a blur adds to the cells on both sides of a step from 0 to 1. */
function calculateStepResponse(radius: number): Float64Array {
  const kernelRadius = BOX_PASS_COUNT * Math.ceil(radius);
  const step = new Float64Array(2 * kernelRadius).fill(1, kernelRadius);
  const blurredStep = blur(step.slice(), radius);
  return step.map((value, index) => blurredStep[index] - value);
}

function blurAxis(
  values: Float32Array,
  axis: 'x' | 'y',
  stepResponse: Float64Array,
): Float32Array {
  const size = Math.round(Math.sqrt(values.length));
  const isVertical = axis === 'y';
  const stride = isVertical ? size : 1;
  const kernelRadius = stepResponse.length / 2;
  const blurred = values.slice();
  for (let row = isVertical ? 1 : 0; row < size; row++) {
    for (let column = isVertical ? 0 : 1; column < size; column++) {
      const index = row * size + column;
      const step = values[index] - values[index - stride];
      if (step !== 0) {
        const position = isVertical ? row : column;
        const endOffset = Math.min(kernelRadius, size - position);
        for (
          let offset = -Math.min(kernelRadius, position);
          offset < endOffset;
          offset++
        ) {
          blurred[index + offset * stride] +=
            step * stepResponse[offset + kernelRadius];
        }
      }
    }
  }
  return blurred;
}

/**
 * Returns a copy of a square grid with the blur of `blurGrid`. It spreads only
 * the steps between neighbouring cells, so it is faster where those are few.
 */
export function blurMask(mask: Float32Array, radius: number): Float32Array {
  const stepResponse = calculateStepResponse(radius);
  return blurAxis(blurAxis(mask, 'y', stepResponse), 'x', stepResponse);
}
