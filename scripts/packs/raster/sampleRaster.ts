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
    const offset = sampleIndex * tapCount;
    let weightSum = 0;
    for (let tap = 0; tap < tapCount; tap++) {
      const weight = calculateKernelWeight(
        (firstCell + tap - position) / scales[sampleIndex],
      );
      const index = (((firstCell + tap) % period) + period) % period;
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

function resampleRow(
  {values, width, channelCount}: Raster,
  rowIndex: number,
  channel: number,
  {tapCount, indexes, weights}: FilterTaps,
  row: Float32Array,
): void {
  const offset = rowIndex * width * channelCount + channel;
  for (let column = 0; column < row.length; column++) {
    let sum = 0;
    for (
      let tap = column * tapCount;
      tap < (column + 1) * tapCount;
      tap += KERNEL_WIDTH
    ) {
      sum +=
        values[offset + indexes[tap] * channelCount] * weights[tap] +
        values[offset + indexes[tap + 1] * channelCount] * weights[tap + 1] +
        values[offset + indexes[tap + 2] * channelCount] * weights[tap + 2] +
        values[offset + indexes[tap + 3] * channelCount] * weights[tap + 3];
    }
    row[column] = sum;
  }
}

function resampleChannel(
  raster: Raster,
  channel: number,
  columnTaps: FilterTaps,
  {tapCount, indexes, weights}: FilterTaps,
  scale: number,
): Float32Array {
  const width = columnTaps.indexes.length / columnTaps.tapCount;
  const sourceRowIndexes = [...new Set(indexes)];
  const rows = new Float32Array(sourceRowIndexes.length * width);
  sourceRowIndexes.forEach((rowIndex, slot) =>
    resampleRow(
      raster,
      rowIndex,
      channel,
      columnTaps,
      rows.subarray(slot * width, (slot + 1) * width),
    ),
  );
  const offsets = indexes.map(
    rowIndex => sourceRowIndexes.indexOf(rowIndex) * width,
  );

  const samples = new Float32Array((indexes.length / tapCount) * width);
  for (let tap = 0; tap < indexes.length; tap += KERNEL_WIDTH) {
    const sampleOffset = Math.floor(tap / tapCount) * width;
    for (let column = 0; column < width; column++) {
      samples[sampleOffset + column] +=
        scale *
        (rows[offsets[tap] + column] * weights[tap] +
          rows[offsets[tap + 1] + column] * weights[tap + 1] +
          rows[offsets[tap + 2] + column] * weights[tap + 2] +
          rows[offsets[tap + 3] + column] * weights[tap + 3]);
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
  return Array.from({length: raster.channelCount}, (_, channel) =>
    resampleChannel(raster, channel, columnTaps, rowTaps, scale),
  );
}
