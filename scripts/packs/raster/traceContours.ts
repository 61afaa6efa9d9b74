const [TOP, RIGHT, BOTTOM, LEFT] = [0, 1, 2, 3];

/**
 * Marching squares segments as pairs of cell sides, by which corners are above
 * the threshold: 1 top left, 2 top right, 4 bottom right and 8 bottom left.
 */
const SEGMENT_SIDES = [
  [],
  [TOP, LEFT],
  [RIGHT, TOP],
  [RIGHT, LEFT],
  [BOTTOM, RIGHT],
  [TOP, LEFT, BOTTOM, RIGHT],
  [BOTTOM, TOP],
  [BOTTOM, LEFT],
  [LEFT, BOTTOM],
  [TOP, BOTTOM],
  [RIGHT, TOP, LEFT, BOTTOM],
  [RIGHT, BOTTOM],
  [LEFT, RIGHT],
  [TOP, RIGHT],
  [LEFT, TOP],
  [],
];

/**
 * The start edge and end edge of each segment in turn. Edge `2 * i` joins sample
 * `i` to the next column, and edge `2 * i + 1` joins it to the next row.
 */
type Segments = number[];

const NO_EDGE = -1;

function findSegmentsByBand(
  values: Float32Array,
  size: number,
  interval: number,
): Map<number, Segments> {
  const bands = new Int16Array(values.length);
  for (let index = 0; index < values.length; index++) {
    bands[index] = Math.floor(values[index] / interval + 0.5);
  }
  const edgeOffsets = [0, 3, 2 * size, 1];
  const segmentsByBand = new Map<number, Segments>();
  for (let row = 0; row < size - 1; row++) {
    for (let index = row * size; index < (row + 1) * size - 1; index++) {
      const topLeft = bands[index];
      const topRight = bands[index + 1];
      const bottomRight = bands[index + size + 1];
      const bottomLeft = bands[index + size];
      if (
        topLeft === topRight &&
        topLeft === bottomRight &&
        topLeft === bottomLeft
      ) {
        continue;
      }
      const minBand = Math.min(topLeft, topRight, bottomRight, bottomLeft);
      const maxBand = Math.max(topLeft, topRight, bottomRight, bottomLeft);
      for (let band = minBand + 1; band <= maxBand; band++) {
        const sides =
          SEGMENT_SIDES[
            (topLeft >= band ? 1 : 0) +
              (topRight >= band ? 2 : 0) +
              (bottomRight >= band ? 4 : 0) +
              (bottomLeft >= band ? 8 : 0)
          ];
        let segments = segmentsByBand.get(band);
        if (!segments) {
          segments = [];
          segmentsByBand.set(band, segments);
        }
        for (let side = 0; side < sides.length; side += 2) {
          segments.push(
            2 * index + edgeOffsets[sides[side]],
            2 * index + edgeOffsets[sides[side + 1]],
          );
        }
      }
    }
  }
  return segmentsByBand;
}

/** Returns the edges that each ring crosses. `nextEdges` is all NO_EDGE before and after. */
function joinSegments(segments: Segments, nextEdges: Int32Array): number[][] {
  for (let index = 0; index < segments.length; index += 2) {
    nextEdges[segments[index]] = segments[index + 1];
  }
  const rings: number[][] = [];
  for (let index = 0; index < segments.length; index += 2) {
    let edge = segments[index];
    if (nextEdges[edge] !== NO_EDGE) {
      const edges = [];
      while (edge !== NO_EDGE) {
        edges.push(edge);
        const nextEdge = nextEdges[edge];
        nextEdges[edge] = NO_EDGE;
        edge = nextEdge;
      }
      rings.push(edges);
    }
  }
  return rings;
}

function interpolateRing(
  edges: number[],
  values: Float32Array,
  size: number,
  threshold: number,
): number[] {
  const ring: number[] = [];
  for (const edge of edges) {
    const index = Math.floor(edge / 2);
    const isVertical = edge % 2 === 1;
    const endValue = values[index + (isVertical ? size : 1)];
    const fraction = (threshold - values[index]) / (endValue - values[index]);
    ring.push(
      (index % size) + (isVertical ? 0 : fraction),
      Math.floor(index / size) + (isVertical ? fraction : 0),
    );
  }
  return ring;
}

/**
 * Returns the rings at every `(n - 0.5) * interval`, by n, in one pass, where
 * d3-contour takes one per threshold. The grid must be square with a constant
 * border. Coordinates are in cells, and rings run clockwise around high values.
 */
export function traceContours(
  values: Float32Array,
  interval: number,
): Map<number, number[][]> {
  const size = Math.round(Math.sqrt(values.length));
  const nextEdges = new Int32Array(2 * values.length).fill(NO_EDGE);
  const ringsByBand = new Map<number, number[][]>();
  for (const [band, segments] of findSegmentsByBand(values, size, interval)) {
    const threshold = (band - 0.5) * interval;
    ringsByBand.set(
      band,
      joinSegments(segments, nextEdges).map(edges =>
        interpolateRing(edges, values, size, threshold),
      ),
    );
  }
  return ringsByBand;
}
