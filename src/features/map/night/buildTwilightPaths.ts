import {range} from 'd3-array';
import {
  geoCircle,
  geoMercator,
  geoOrthographic,
  geoPath,
  type GeoProjection,
} from 'd3-geo';

import type {Position} from '@/models/Position';
import {yieldToEventLoop} from '@/utils/yieldToEventLoop';

import {getRotationAngles} from '../globe/globeProjection';
import {calculateParallelLengthNm} from '../mercator';
import type {RouteViewport} from './RouteViewport';

/** With more circles, 8-bit rounding of their lower opacity shifts the night's colour. */
const CIRCLE_COUNT = 24;
const CIRCLES_PER_TASK = 6;
/** The shade deepens from sunset to the end of nautical twilight. */
const TWILIGHT_WIDTH_DEG = 12;
const CIRCLE_STEP_DEG = 3;
/** Where every circle overlaps. Coasts, relief and borders stay readable. */
const NIGHT_OPACITY = 0.69;

export const TWILIGHT_PATH_OPACITY =
  1 - (1 - NIGHT_OPACITY) ** (1 / CIRCLE_COUNT);

function createGeoProjection({projection}: RouteViewport): GeoProjection {
  if ('disc' in projection) {
    const {center, radiusPt} = projection.disc;
    return geoOrthographic()
      .rotate(getRotationAngles(projection.camera))
      .scale(radiusPt)
      .translate([center.x, center.y]);
  }
  const {center, pointsPerNm, project} = projection;
  const worldSizePt = pointsPerNm * calculateParallelLengthNm(center.lat);
  const {x, y} = project({lat: 0, lon: center.lon});
  return geoMercator()
    .rotate([-center.lon, 0])
    .scale(worldSizePt / (2 * Math.PI))
    .translate([x, y]);
}

/** SVG path data of the nested circles around the antisolar point that reach the screen, largest first. */
export async function buildTwilightPaths(
  viewport: RouteViewport,
  subsolarPoint: Position,
): Promise<string[]> {
  const {x, y, width, height} = viewport.area;
  // Resampling would follow each circle round the world at the screen's scale.
  const geoProjection = createGeoProjection(viewport)
    .precision(0)
    .clipExtent([
      [x, y],
      [x + width, y + height],
    ]);
  const buildPath = geoPath(geoProjection).digits(1);
  const circle = geoCircle()
    .center([subsolarPoint.lon + 180, -subsolarPoint.lat])
    .precision(CIRCLE_STEP_DEG);

  const paths: string[] = [];
  for (const index of range(CIRCLE_COUNT)) {
    if (index % CIRCLES_PER_TASK === 0) {
      await yieldToEventLoop();
    }
    const radiusDeg = 90 - (TWILIGHT_WIDTH_DEG * index) / (CIRCLE_COUNT - 1);
    const path = buildPath(circle.radius(radiusDeg)());
    if (!path) {
      break;
    }
    paths.push(path);
  }
  return paths;
}
