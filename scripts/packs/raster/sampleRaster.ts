/** An equirectangular grid with interleaved channels, rows from north to south. */
export interface Raster {
  values: Uint8Array | Uint16Array;
  width: number;
  height: number;
  channelCount: number;
  west: number;
  north: number;
  cellWidthDeg: number;
  cellHeightDeg: number;
}

/** The longitude of each output column and the latitude of each output row. */
export interface SampleAxes {
  lons: number[];
  lats: number[];
}

/** The source cells and weights along one axis: `tapCount` per output sample. */
interface FilterTaps {
  tapCount: number;
  indexes: Int32Array;
  weights: Float32Array;
}

/** The loops below are unrolled by this many taps for speed. */
const KERNEL_WIDTH = 4;
/** This many source rows are filtered together, and stay in the CPU cache. */
const BLOCK_ROW_COUNT = 32;
/** Narrows the downsampling kernel, trading a little aliasing for detail. */
const SHARPNESS_FACTOR = 0.75;

/** The Mitchell-Netravali cubic, which neither rings nor shows the grid. */
function calculateKernelWeight(distance: number): number {
  const x = Math.abs(distance);
  if (x >= KERNEL_WIDTH / 2) {
    return 0;
  }
  return x < 1
    ? ((21 * x - 36) * x * x + 16) / 18
    : (((-7 * x + 36) * x - 60) * x + 32) / 18;
}

function createFilterTaps(
  positions: number[],
  cellCount: number,
  period: number,
): FilterTaps {
  // Widening the kernel when downsampling prevents aliasing.
  const scales = positions.map((position, index) =>
    Math.max(
      1,
      Math.abs(positions[index === 0 ? 1 : index - 1] - position) *
        SHARPNESS_FACTOR,
    ),
  );
  const tapCount = KERNEL_WIDTH * Math.ceil(Math.max(...scales));
  const indexes = new Int32Array(positions.length * tapCount);
  const weights = new Float32Array(positions.length * tapCount);
  positions.forEach((position, sampleIndex) => {
    const firstCell = Math.floor(position) - tapCount / 2 + 1;
    const firstIndex = ((firstCell % period) + period) % period;
    const offset = sampleIndex * tapCount;
    let weightSum = 0;
    for (let tap = 0; tap < tapCount; tap++) {
      const weight = calculateKernelWeight(
        (firstCell + tap - position) / scales[sampleIndex],
      );
      const index = (firstIndex + tap) % period;
      weightSum += weight;
      if (index < cellCount) {
        indexes[offset + tap] = index;
        weights[offset + tap] = weight;
      }
    }
    for (let tap = 0; tap < tapCount; tap++) {
      weights[offset + tap] /= weightSum;
    }
  });
  return {tapCount, indexes, weights};
}

/** Filters the source rows that start at `rowOffsets` to the output's width. */
function resampleHorizontally(
  {values, channelCount}: Raster,
  rowOffsets: Int32Array,
  {tapCount, indexes, weights}: FilterTaps,
): Float32Array {
  const width = indexes.length / tapCount;
  const rows = new Float32Array(rowOffsets.length * width);
  for (
    let startRow = 0;
    startRow < rowOffsets.length;
    startRow += BLOCK_ROW_COUNT
  ) {
    const endRow = Math.min(startRow + BLOCK_ROW_COUNT, rowOffsets.length);
    for (let tap = 0; tap < indexes.length; tap += KERNEL_WIDTH) {
      const column = Math.floor(tap / tapCount);
      const offset0 = indexes[tap] * channelCount;
      const offset1 = indexes[tap + 1] * channelCount;
      const offset2 = indexes[tap + 2] * channelCount;
      const offset3 = indexes[tap + 3] * channelCount;
      const weight0 = weights[tap];
      const weight1 = weights[tap + 1];
      const weight2 = weights[tap + 2];
      const weight3 = weights[tap + 3];
      for (let row = startRow; row < endRow; row++) {
        const rowOffset = rowOffsets[row];
        rows[row * width + column] +=
          values[rowOffset + offset0] * weight0 +
          values[rowOffset + offset1] * weight1 +
          values[rowOffset + offset2] * weight2 +
          values[rowOffset + offset3] * weight3;
      }
    }
  }
  return rows;
}

function resampleVertically(
  rows: Float32Array,
  width: number,
  {tapCount, indexes, weights}: FilterTaps,
  scale: number,
): Float32Array {
  const samples = new Float32Array((indexes.length / tapCount) * width);
  for (let tap = 0; tap < indexes.length; tap += KERNEL_WIDTH) {
    const sampleOffset = Math.floor(tap / tapCount) * width;
    const offset0 = indexes[tap] * width;
    const offset1 = indexes[tap + 1] * width;
    const offset2 = indexes[tap + 2] * width;
    const offset3 = indexes[tap + 3] * width;
    const weight0 = weights[tap] * scale;
    const weight1 = weights[tap + 1] * scale;
    const weight2 = weights[tap + 2] * scale;
    const weight3 = weights[tap + 3] * scale;
    for (let column = 0; column < width; column++) {
      samples[sampleOffset + column] +=
        rows[offset0 + column] * weight0 +
        rows[offset1 + column] * weight1 +
        rows[offset2 + column] * weight2 +
        rows[offset3 + column] * weight3;
    }
  }
  return samples;
}

/**
 * Returns one row-major grid per channel, multiplied by `scale`. Longitude
 * wraps, and cells outside the raster count as 0.
 */
export function sampleRaster(
  raster: Raster,
  {lons, lats}: SampleAxes,
  scale = 1,
): Float32Array[] {
  const columnTaps = createFilterTaps(
    lons.map(lon => (lon - raster.west) / raster.cellWidthDeg - 0.5),
    raster.width,
    Math.round(360 / raster.cellWidthDeg),
  );
  const rowTaps = createFilterTaps(
    lats.map(lat => (raster.north - lat) / raster.cellHeightDeg - 0.5),
    raster.height,
    Math.round(360 / raster.cellHeightDeg),
  );
  const sourceRows = [...new Set(rowTaps.indexes)];
  const slotBySourceRow = new Int32Array(raster.height);
  sourceRows.forEach((row, slot) => {
    slotBySourceRow[row] = slot;
  });
  const slotTaps = {
    ...rowTaps,
    indexes: rowTaps.indexes.map(row => slotBySourceRow[row]),
  };
  return Array.from({length: raster.channelCount}, (_, channel) => {
    const rowOffsets = new Int32Array(
      sourceRows.map(row => row * raster.width * raster.channelCount + channel),
    );
    const rows = resampleHorizontally(raster, rowOffsets, columnTaps);
    return resampleVertically(rows, lons.length, slotTaps, scale);
  });
}
