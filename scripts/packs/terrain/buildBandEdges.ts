import {IMAGE_BUFFER} from '@/features/map/tileSchema';

import {
  reversePath,
  roundPath,
  transformPath,
  type Path,
} from '../geometry/path';
import {simplifyPath} from '../geometry/simplifyPath';
import {smoothPath} from '../geometry/smoothPath';
import {traceContours} from '../raster/traceContours';
import type {TileFeature} from '../tiles/encodeLayers';
import {cropGrid} from '../raster/gridFilters';
import type {TileGrid} from './tileGrid';

export interface BandStyle {
  /** Between band boundaries, in the unit of the grid's values. */
  interval: number;
  /** These two are in tile units. */
  shadowOffset: number;
  tolerance: number;
}

/** Shorter edges, measured across the light in tile units, are only specks. */
const MIN_EDGE_SPAN = 24;

/**
 * How far a contour runs across the north-west light between two vertices:
 * positive where its slope faces the light and negative where it faces away.
 */
function calculateLitSpan(
  contour: Path,
  startIndex: number,
  endIndex: number,
): number {
  return (
    contour[endIndex] -
    contour[startIndex] -
    (contour[endIndex + 1] - contour[startIndex + 1])
  );
}

function splitByLighting(contour: number[]): number[][] {
  const edges: number[][] = [];
  let startIndex = 0;
  for (let index = 2; index < contour.length - 2; index += 2) {
    const wasLit = calculateLitSpan(contour, index - 2, index) > 0;
    const isLit = calculateLitSpan(contour, index, index + 2) > 0;
    if (isLit !== wasLit) {
      edges.push(contour.slice(startIndex, index + 2));
      startIndex = index;
    }
  }
  return [...edges, contour.slice(startIndex)];
}

/** The ring between an edge and its copy to the south-east, a tapering crescent. */
function extrudeEdge(edge: number[], offset: number): Path {
  return edge.concat(
    reversePath(transformPath(edge, 1, offset, offset)),
    edge.slice(0, 2),
  );
}

/**
 * Draws elevation bands as lit and shadowed terrace edges (Tanaka's method):
 * two paths a tile, where filled bands would repaint it once per band.
 */
export function buildBandEdges(
  heights: Float32Array,
  grid: TileGrid,
  style: BandStyle,
) {
  const {cellSize} = grid;
  const origin = cellSize / 2 - IMAGE_BUFFER;
  const shadows: TileFeature = {type: 'polygon', paths: []};
  const highlights: TileFeature = {type: 'line', paths: []};
  for (const contour of traceContours(
    cropGrid(heights, grid.imageMargin),
    style.interval,
  )) {
    const smoothed = smoothPath(
      transformPath(contour, cellSize, origin, origin),
      cellSize,
    );
    for (const edge of splitByLighting(
      roundPath(simplifyPath(smoothed, style.tolerance)),
    )) {
      const litSpan = calculateLitSpan(edge, 0, edge.length - 2);
      if (litSpan > MIN_EDGE_SPAN) {
        highlights.paths.push(edge);
      } else if (litSpan < -MIN_EDGE_SPAN) {
        shadows.paths.push(extrudeEdge(reversePath(edge), style.shadowOffset));
      }
    }
  }
  return {shadows, highlights};
}
