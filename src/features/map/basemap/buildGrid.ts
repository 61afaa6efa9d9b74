import {colors} from '@/constants/colors';
import {i18n} from '@/i18n';
import type {Position} from '@/models/Position';
import {RADIANS_PER_DEGREE, wrapAngleDeg} from '@/utils/geo';

import {getCenter, type Rect, type Segment} from '../geometry';
import type {MapLabel} from '../labels/MapLabel';
import {appendSegments, buildLineTiles, filterSegments} from '../lineTiles';
import type {PaintRule} from '../tileSchema';
import type {FlatProjection} from '../viewport/projection';

const MINUTES_PER_DEGREE = 60;
const MAX_STEP_MINUTES = 1800;
const STEPS_MINUTES = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900];
const MIN_LINE_SPACING_PT = 130;
/** Parallels are curves on the polar projection. */
const MAX_PARALLEL_SEGMENT_MINUTES = 150;
const SAMPLE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

const GRID_RULE: PaintRule = {
  layer: 'grid',
  type: 'line',
  color: colors.map.grid,
  opacity: 1,
  widthPt: 1,
};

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

function formatAngle(
  angleDeg: number,
  hemisphere: 'north' | 'south' | 'east' | 'west',
): string {
  const totalMinutes = Math.round(Math.abs(angleDeg) * MINUTES_PER_DEGREE);
  const degrees = Math.floor(totalMinutes / MINUTES_PER_DEGREE);
  const minutes = totalMinutes % MINUTES_PER_DEGREE;
  const angle = `${degrees}°${minutes ? `${String(minutes).padStart(2, '0')}′` : ''}`;
  return angleDeg % 180 === 0
    ? angle
    : i18n.t(`map.hemisphere.${hemisphere}`, {angle});
}

function createCoordinateLabel(position: Position): MapLabel {
  const {lat, lon} = position;
  const latitude = formatAngle(lat, lat < 0 ? 'south' : 'north');
  const longitude = formatAngle(lon, lon < 0 ? 'west' : 'east');
  const name = `${latitude} ${longitude}`;
  return {kind: 'coordinate', name, rank: 0, minZoom: 0, position};
}

function connectPositions(
  positions: Position[],
  {project}: FlatProjection,
): Segment[] {
  const points = positions.map(project);
  return points.slice(1).map((point, index) => [points[index], point]);
}

/** Parallels, meridians and the coordinates of their crossings, for where there are no tiles. */
export function buildGrid(projection: FlatProjection, area: Rect) {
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
  const lats = listStepsDeg(
    samples.map(({lat}) => lat),
    selectStepMinutes(projection.pointsPerNm),
  );
  const lons = listStepsDeg(
    samples.map(({lon}) => center.lon + wrapAngleDeg(lon - center.lon)),
    lonStepMinutes,
  );
  const parallelLons = listStepsDeg(
    lons,
    Math.min(lonStepMinutes, MAX_PARALLEL_SEGMENT_MINUTES),
  );

  const segments = [
    ...lats.map(lat => parallelLons.map(lon => ({lat, lon}))),
    ...lons.map(lon => lats.map(lat => ({lat, lon}))),
  ].flatMap(line => connectPositions(line, projection));
  const paths = appendSegments(new Map(), filterSegments(segments, area));

  return {
    tiles: buildLineTiles(paths, area, [GRID_RULE]),
    labels: lats
      .filter(lat => Math.abs(lat) < 90)
      .flatMap(lat =>
        lons.map(lon => createCoordinateLabel({lat, lon: wrapAngleDeg(lon)})),
      ),
  };
}
