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
 * Maps each segment's start edge to its end edge. Edge `2 * i` joins sample `i`
 * to the next column, and edge `2 * i + 1` joins it to the next row.
 */
type Segments = Map<number, number>;

function findSegmentsByBand(
  values: Float32Array,
  size: number,
  interval: number,
): Map<number, Segments> {
  const bands = new Float32Array(values.length);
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
        const segments: Segments = segmentsByBand.get(band) ?? new Map();
        segmentsByBand.set(band, segments);
        for (let side = 0; side < sides.length; side += 2) {
          segments.set(
            2 * index + edgeOffsets[sides[side]],
            2 * index + edgeOffsets[sides[side + 1]],
          );
        }
      }
    }
  }
  return segmentsByBand;
}

/** Consumes `segments` and returns the edges that each contour crosses. */
function joinSegments(segments: Segments): number[][] {
  const endEdges = new Set(segments.values());
  const startEdges = [...segments.keys()];
  const openStartEdges = startEdges.filter(edge => !endEdges.has(edge));
  const contours: number[][] = [];
  for (const startEdge of openStartEdges.concat(startEdges)) {
    if (segments.has(startEdge)) {
      const edges = [];
      for (let edge: number | undefined = startEdge; edge !== undefined;) {
        edges.push(edge);
        const nextEdge = segments.get(edge);
        segments.delete(edge);
        edge = nextEdge;
      }
      contours.push(edges);
    }
  }
  return contours;
}

/**
 * Traces a square grid at every `(n - 0.5) * interval` in one pass, where
 * d3-contour takes one per threshold. Coordinates are in cells, and higher
 * values are on the right of each line. Lines end at cells with a NaN corner.
 */
export function traceContours(
  values: Float32Array,
  interval: number,
): number[][] {
  const size = Math.round(Math.sqrt(values.length));
  return [...findSegmentsByBand(values, size, interval)].flatMap(
    ([band, segments]) =>
      joinSegments(segments).map(edges => {
        const threshold = (band - 0.5) * interval;
        const contour: number[] = [];
        for (const edge of edges) {
          const index = Math.floor(edge / 2);
          const isVertical = edge % 2 === 1;
          const endValue = values[index + (isVertical ? size : 1)];
          const fraction =
            (threshold - values[index]) / (endValue - values[index]);
          contour.push(
            (index % size) + (isVertical ? 0 : fraction),
            Math.floor(index / size) + (isVertical ? fraction : 0),
          );
        }
        return contour;
      }),
  );
}
