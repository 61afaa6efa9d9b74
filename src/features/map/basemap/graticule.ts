import type {Position} from '@/models/Position';
import {RADIANS_PER_DEGREE, wrapAngleDeg} from '@/utils/geo';

import {getCenter, type Rect} from '../geometry';
import type {FlatProjection} from '../viewport/projection';

export const MINUTES_PER_DEGREE = 60;
const MAX_STEP_MINUTES = 1800;
const STEPS_MINUTES = [1, 2, 5, 10, 15, 20, 30, 60, 120, 300, 600, 900];
const MIN_LINE_SPACING_PT = 130;
/** Parallels are curves on the polar projection. */
const MAX_PARALLEL_SEGMENT_MINUTES = 150;
const SAMPLE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

function selectStepMinutes(pointsPerMinute: number): number {
  return (
    STEPS_MINUTES.find(step => step * pointsPerMinute >= MIN_LINE_SPACING_PT) ??
    MAX_STEP_MINUTES
  );
}

/** The multiples of `stepMinutes` that enclose `samplesDeg`, in degrees. */
function listStepsDeg(samplesDeg: number[], stepMinutes: number): number[] {
  const stepDeg = stepMinutes / MINUTES_PER_DEGREE;
  const firstIndex = Math.floor(Math.min(...samplesDeg) / stepDeg);
  const lastIndex = Math.ceil(Math.max(...samplesDeg) / stepDeg);
  return Array.from(
    {length: lastIndex - firstIndex + 1},
    (_, index) => ((firstIndex + index) * stepMinutes) / MINUTES_PER_DEGREE,
  );
}

/** The round latitudes and longitudes that enclose `area`. `lons` is not wrapped. */
export function selectGraticule(projection: FlatProjection, area: Rect) {
  const center = projection.unproject(getCenter(area));
  const samples = SAMPLE_FRACTIONS.flatMap(xFraction =>
    SAMPLE_FRACTIONS.map(yFraction =>
      projection.unproject({
        x: area.x + xFraction * area.width,
        y: area.y + yFraction * area.height,
      }),
    ),
  );
  // A minute of latitude is one NM. Mercator spaces meridians equally at every latitude.
  const scaleLat = projection.mercator ? projection.center.lat : center.lat;
  const lonStepMinutes = selectStepMinutes(
    projection.pointsPerNm * Math.cos(scaleLat * RADIANS_PER_DEGREE),
  );
  const latStepMinutes = selectStepMinutes(projection.pointsPerNm);
  const lats = listStepsDeg(
    samples.map(({lat}) => lat),
    latStepMinutes,
  );
  const lons = listStepsDeg(
    samples.map(({lon}) => center.lon + wrapAngleDeg(lon - center.lon)),
    lonStepMinutes,
  );
  const parallelVertexLons = listStepsDeg(
    lons,
    Math.min(lonStepMinutes, MAX_PARALLEL_SEGMENT_MINUTES),
  );
  const getIndexSum = ({lat, lon}: Position) =>
    Math.round(
      (lat / latStepMinutes + lon / lonStepMinutes) * MINUTES_PER_DEGREE,
    );
  const alternateCrossings = lats
    .flatMap(lat => lons.map(lon => ({lat, lon: wrapAngleDeg(lon)})))
    .filter(
      crossing =>
        Math.abs(crossing.lat) < 90 && getIndexSum(crossing) % 2 === 0,
    );
  return {lats, lons, parallelVertexLons, alternateCrossings};
}
