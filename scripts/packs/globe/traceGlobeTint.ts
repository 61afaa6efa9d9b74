import {sum} from 'd3-array';
import {contours} from 'd3-contour';

import {
  GLOBE_UNITS_PER_DEGREE,
  MAX_GLOBE_FEATURE_VERTEX_COUNT,
} from '@/features/map/tileSchema';
import {clampValue} from '@/utils/clampValue';

import {calculateSignedArea, reversePath, type Path} from '../geometry/path';
import type {Generalization} from '../tiles/generalizePaths';
import {generalizeGlobePath} from './generalizeGlobePath';
import type {GlobeTint} from './globeTints';
import {
  CELL_SAMPLE_COUNT,
  SAMPLES_PER_DEGREE,
  type GlobeSample,
} from './sampleGlobeCell';

const UNITS_PER_SAMPLE = GLOBE_UNITS_PER_DEGREE / SAMPLES_PER_DEGREE;
const SOUTH_POLE_Y = 180 * GLOBE_UNITS_PER_DEGREE;
const COAST_GENERALIZATION: Generalization = {tolerance: 2, minRingArea: 60};
const TINT_GENERALIZATION: Generalization = {tolerance: 3.5, minRingArea: 350};
const COARSENING_FACTOR = 1.3;

function generalizePolygons(
  polygons: Path[][],
  {tolerance, minRingArea}: Generalization,
): Path[] {
  const rings = polygons.flatMap(polygon => {
    const [exterior, ...holes] = polygon.map(ring =>
      generalizeGlobePath(ring, tolerance),
    );
    // The sign matters: on a sphere, an inverted ring covers everything else.
    return calculateSignedArea(exterior) >= minRingArea
      ? [
          exterior,
          ...holes.filter(hole => calculateSignedArea(hole) <= -minRingArea),
        ]
      : [];
  });
  return sum(rings, ring => ring.length / 2) <= MAX_GLOBE_FEATURE_VERTEX_COUNT
    ? rings
    : generalizePolygons(polygons, {
        tolerance: tolerance * COARSENING_FACTOR,
        minRingArea: minRingArea * COARSENING_FACTOR ** 2,
      });
}

/**
 * Returns one tint's rings in the cell whose north-west corner is `origin`, in
 * globe units. They overlap the next cells by half a sample, which hides seams.
 */
export function traceGlobeTint(
  tint: GlobeTint,
  samples: GlobeSample[],
  origin: {x: number; y: number},
): Path[] {
  const values = samples.map(tint.calculateValue);
  if (values.every(value => value < 0)) {
    return [];
  }
  const {coordinates} = contours()
    .size([CELL_SAMPLE_COUNT, CELL_SAMPLE_COUNT])
    .contour(values, 0);
  const polygons = coordinates.map(polygon =>
    polygon.map(ring =>
      reversePath(
        ring.flatMap(([column, row]) => [
          origin.x + (column - 0.5) * UNITS_PER_SAMPLE,
          clampValue(
            origin.y + (row - 0.5) * UNITS_PER_SAMPLE,
            1,
            SOUTH_POLE_Y - 1,
          ),
        ]),
      ),
    ),
  );
  return generalizePolygons(
    polygons,
    tint.surface === 'ocean' ? COAST_GENERALIZATION : TINT_GENERALIZATION,
  );
}
