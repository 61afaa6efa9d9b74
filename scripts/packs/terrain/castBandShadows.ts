import {reversePath, transformPath, type Path} from '../geometry/path';

// In tile units.
const DEFAULT_OFFSET = 8;
const MIN_SHADED_SPAN = 40;

/**
 * How far a band's boundary runs across the north-west light between two
 * vertices: positive where the slope faces away from it.
 */
function calculateShadedSpan(
  line: Path,
  startIndex: number,
  endIndex: number,
): number {
  return (
    line[endIndex + 1] -
    line[startIndex + 1] -
    (line[endIndex] - line[startIndex])
  );
}

/** Starts a ring at its south-west extreme, where no shadow passes through. */
function rotateToUnshadedStart(ring: Path): number[] {
  let startIndex = 0;
  for (let index = 2; index < ring.length; index += 2) {
    if (calculateShadedSpan(ring, startIndex, index) > 0) {
      startIndex = index;
    }
  }
  const coordinates = Array.from(ring);
  return coordinates
    .slice(startIndex)
    .concat(coordinates.slice(2, startIndex + 2));
}

function findShadedEdges(line: number[]): number[][] {
  const edges: number[][] = [];
  let startIndex = 0;
  for (let index = 0; index < line.length; index += 2) {
    if (
      index === line.length - 2 ||
      calculateShadedSpan(line, index, index + 2) <= 0
    ) {
      if (
        calculateShadedSpan(line, startIndex, index) >= MIN_SHADED_SPAN &&
        index - startIndex > 2
      ) {
        edges.push(line.slice(startIndex, index + 2));
      }
      startIndex = index + 2;
    }
  }
  return edges;
}

/** The crescent between an edge and its inner vertices moved to the south-east. */
function extrudeEdge(edge: number[], offset: number): Path {
  const outerEdge = transformPath(edge.slice(2, -2), 1, offset, offset);
  return edge.slice(0, 2).concat(outerEdge, reversePath(edge));
}

export function castBandShadows(
  bandRings: Path[],
  offset = DEFAULT_OFFSET,
): Path[] {
  return bandRings
    .map(rotateToUnshadedStart)
    .flatMap(findShadedEdges)
    .map(edge => extrudeEdge(edge, offset));
}
