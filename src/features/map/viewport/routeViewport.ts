import {dequal} from 'dequal';

import type {Position} from '@/models/Position';
import {sampleGreatCircle, wrapAngleDeg} from '@/utils/geo';

import type {Viewport} from '../basemap/loadScene';
import {
  containsPoint,
  createCenteredRect,
  expandRect,
  getCenter,
  getFreeArea,
  uniteRects,
  type Rect,
} from '../geometry';
import {convertFromMercator, convertToMercator} from '../mercator';
import {TILE_SIZE_PT} from '../tileSchema';
import type {MapLayout} from './MapLayout';
import {createMercatorProjection} from './projection';

const MAX_WORLD_SIZE_PT = TILE_SIZE_PT * 2 ** 10.5;
const ROUTE_SAMPLE_STEP_NM = 50;
/** Room around the route for the aircraft and the tags, as a share of the free area's shorter side. */
const PADDING_RATIO = 0.13;
const MIN_PADDING_PT = 26;
const MIN_FIT_SIZE_PT = 40;
/** Room around an aircraft that left the view, as a share of the route's size. */
const OFF_ROUTE_SLACK_RATIO = 0.15;

interface RouteFrame {
  layout: MapLayout;
  origin: Position;
  destination: Position;
}

interface RouteViewportInput extends RouteFrame {
  trail: readonly Position[];
  position: Position | null;
}

export interface RouteFit {
  /** Its plane coordinates are the map's own screen coordinates. */
  viewport: Viewport;
  frame: RouteFrame;
  /** The fit lasts until the flight leaves this area. */
  limits: Rect;
  checkedTrailLength: number;
}

function getMercatorBounds(positions: Position[], centerLon: number): Rect {
  return positions
    .map(position =>
      createCenteredRect(convertToMercator(position, centerLon), 0),
    )
    .reduce(uniteRects);
}

function getFlightBounds(input: RouteViewportInput): Rect {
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

function fitRoute(input: RouteViewportInput) {
  const {size, insets, pixelRatio} = input.layout;
  const freeArea = getFreeArea(size, insets);
  const paddingPt = Math.max(
    MIN_PADDING_PT,
    Math.min(freeArea.width, freeArea.height) * PADDING_RATIO,
  );
  const fitArea = createCenteredRect(
    getCenter(freeArea),
    Math.max(MIN_FIT_SIZE_PT, freeArea.width - 2 * paddingPt),
    Math.max(MIN_FIT_SIZE_PT, freeArea.height - 2 * paddingPt),
  );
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
    limits: expandRect(fitArea, paddingPt / 2),
  };
}

/** Keeps the previous viewport for as long as it shows the whole flight. */
export function updateRouteFit(
  previous: RouteFit | null,
  input: RouteViewportInput,
): RouteFit {
  const {trail, position, ...frame} = input;
  const checkedTrailLength = trail.length;
  if (previous && dequal(previous.frame, frame)) {
    const {viewport, limits} = previous;
    const isShown = (flown: Position) =>
      containsPoint(limits, viewport.projection.project(flown));
    // A trail that got shorter was thinned, so its indices have changed.
    const uncheckedTrail =
      trail.length < previous.checkedTrailLength
        ? trail
        : trail.slice(previous.checkedTrailLength);
    if (uncheckedTrail.every(isShown) && (!position || isShown(position))) {
      return {...previous, checkedTrailLength};
    }
  }
  return {...fitRoute(input), frame, checkedTrailLength};
}
