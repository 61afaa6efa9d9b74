import type {Position} from '@/models/Position';
import {sampleGreatCircle, wrapAngleDeg} from '@/utils/geo';

import type {Viewport} from '../basemap/loadScene';
import {
  containsPoint,
  createCenteredRect,
  expandRect,
  getCenter,
  uniteRects,
  type Rect,
} from '../geometry';
import {convertFromMercator, convertToMercator} from '../mercator';
import {TILE_SIZE_PT} from '../tileSchema';
import {createMercatorProjection} from './projection';
import {
  getFitAreas,
  updateFit,
  type Fit,
  type FittedViewport,
  type RouteFitInput,
} from './routeFit';

/** The most detailed tiles look crude at a greater magnification. */
const MAX_WORLD_SIZE_PT = TILE_SIZE_PT * 2 ** 10;
const ROUTE_SAMPLE_STEP_NM = 50;
/** Room around an aircraft that left the view, as a share of the route's size. */
const OFF_ROUTE_SLACK_RATIO = 0.15;

export type RouteFit = Fit<Viewport>;

function getMercatorBounds(positions: Position[], centerLon: number): Rect {
  return positions
    .map(position =>
      createCenteredRect(convertToMercator(position, centerLon), 0),
    )
    .reduce(uniteRects);
}

function getFlightBounds(input: RouteFitInput): Rect {
  const {origin, destination, trail, position} = input;
  const centerLon = origin.lon + wrapAngleDeg(destination.lon - origin.lon) / 2;
  const route = sampleGreatCircle(origin, destination, ROUTE_SAMPLE_STEP_NM);
  const course = position
    ? sampleGreatCircle(position, destination, ROUTE_SAMPLE_STEP_NM)
    : [];
  const bounds = getMercatorBounds([...route, ...course, ...trail], centerLon);
  if (!position) {
    return bounds;
  }
  const slack = Math.max(bounds.width, bounds.height) * OFF_ROUTE_SLACK_RATIO;
  const point = convertToMercator(position, centerLon);
  const nearRoute = expandRect(getMercatorBounds(route, centerLon), slack / 4);
  return containsPoint(nearRoute, point)
    ? bounds
    : uniteRects(bounds, createCenteredRect(point, 2 * slack));
}

function fitRoute(input: RouteFitInput): FittedViewport<Viewport> {
  const {size, pixelRatio} = input.layout;
  const {fitArea, limits} = getFitAreas(input.layout);
  const bounds = getFlightBounds(input);
  const projection = createMercatorProjection({
    center: convertFromMercator(getCenter(bounds)),
    centerPoint: getCenter(fitArea),
    worldSizePt: Math.min(
      MAX_WORLD_SIZE_PT,
      fitArea.width / bounds.width,
      fitArea.height / bounds.height,
    ),
    pixelRatio,
  });
  return {
    viewport: {projection, area: {x: 0, y: 0, ...size}},
    isShown: flown => containsPoint(limits, projection.project(flown)),
  };
}

export function updateRouteFit(
  previous: RouteFit | null,
  input: RouteFitInput,
): RouteFit {
  return updateFit(previous, input, fitRoute);
}
