import type {Position} from '@/models/Position';
import {wrapAngleDeg} from '@/utils/geo';

import type {Viewport} from '../basemap/loadScene';
import {
  containsRect,
  expandRect,
  getCenter,
  getFreeArea,
  measureDistance,
  translateRect,
  uniteRects,
  type Point,
  type Rect,
} from '../geometry';
import {calculateParallelLengthNm} from '../mercator';
import {roundToPixel} from '../snapToPixels';
import {alignToGrid} from '../tileGrid';
import type {MapLayout} from './MapLayout';
import {
  createMercatorProjection,
  createPolarProjection,
  measurePointsPerNm,
  type FlatProjection,
} from './projection';

const CLOSE_RADIUS_NM = 20;
const MAX_MERCATOR_LAT = 85;
/** Lets a small phone draw the most detailed tiles too. */
const CLOSE_UNDERZOOM = 1;
/** Mercator's scale changes with latitude. The map is redrawn once it is off by this ratio. */
const MAX_SCALE_DRIFT_RATIO = 0.2;
/** Well short of the 180° at which a projection wraps around. */
const MAX_CENTER_OFFSET_DEG = 90;

const PRELOAD_MARGIN_PT = 24;
/** Tiles are kept for this many of the aircraft's latest steps ahead and behind. */
const PRELOAD_STEP_COUNT = 4;
const RETAINED_STEP_COUNT = 1.25;
const MAX_PRELOAD_DISTANCE_PT = 700;
/** A longer step is a jump, which says nothing about the next step. */
const MAX_STEP_PT = 700;

export interface FlightSnapshot {
  position: Position;
  trail: readonly Position[];
}

export interface CloseViewport extends Viewport {
  /** The moment that the viewport was made for. */
  snapshot: FlightSnapshot;
}

export interface CloseFit {
  viewport: CloseViewport;
  position: Position;
}

/** Where the aircraft is drawn on the screen. */
export function getFocusPoint({size, insets, pixelRatio}: MapLayout): Point {
  const {x, y} = getCenter(getFreeArea(size, insets));
  return {x: roundToPixel(x, pixelRatio), y: roundToPixel(y, pixelRatio)};
}

/** The part of the plane that is on screen while the aircraft is at `point`. */
export function getCloseView(point: Point, layout: MapLayout): Rect {
  const focus = getFocusPoint(layout);
  return {x: point.x - focus.x, y: point.y - focus.y, ...layout.size};
}

function getTargetPointsPerNm({size}: MapLayout): number {
  return Math.min(size.width, size.height) / (2 * CLOSE_RADIUS_NM);
}

export function isPolar({lat}: Position): boolean {
  return Math.abs(lat) > MAX_MERCATOR_LAT;
}

export function createLocalProjection(options: {
  center: Position;
  centerPoint: Point;
  pointsPerNm: number;
  pixelRatio: number;
}): FlatProjection {
  const {center, centerPoint, pointsPerNm} = options;
  return isPolar(center)
    ? createPolarProjection(center, centerPoint, pointsPerNm)
    : createMercatorProjection({
        ...options,
        worldSizePt: pointsPerNm * calculateParallelLengthNm(center.lat),
        underzoom: CLOSE_UNDERZOOM,
      });
}

function suitsPosition(
  projection: FlatProjection,
  position: Position,
  layout: MapLayout,
): boolean {
  const scaleRatio =
    measurePointsPerNm(projection, position) / getTargetPointsPerNm(layout);
  const offsetDeg = wrapAngleDeg(position.lon - projection.center.lon);
  const isInDomain = projection.mercator
    ? !isPolar(position) && Math.abs(offsetDeg) <= MAX_CENTER_OFFSET_DEG
    : isPolar(position);
  return isInDomain && Math.abs(scaleRatio - 1) <= MAX_SCALE_DRIFT_RATIO;
}

/** The view at `to`, stretched along the step from `from`. */
function getRequiredArea(from: Point, to: Point, layout: MapLayout): Rect {
  const view = expandRect(getCloseView(to, layout), PRELOAD_MARGIN_PT);
  const stepPt = measureDistance(from, to);
  if (stepPt > MAX_STEP_PT) {
    return view;
  }
  const moveView = (stepCount: number) =>
    translateRect(view, {
      x: (to.x - from.x) * stepCount,
      y: (to.y - from.y) * stepCount,
    });
  return uniteRects(
    moveView(-RETAINED_STEP_COUNT),
    moveView(Math.min(PRELOAD_STEP_COUNT, MAX_PRELOAD_DISTANCE_PT / stepPt)),
  );
}

/** Keeps the previous viewport until the view is about to leave its tiles. */
export function updateCloseFit(
  previous: CloseFit | null,
  snapshot: FlightSnapshot,
  layout: MapLayout,
): CloseFit {
  const {position} = snapshot;
  const reusable =
    previous && suitsPosition(previous.viewport.projection, position, layout)
      ? previous.viewport
      : null;
  const projection =
    reusable?.projection ??
    createLocalProjection({
      center: position,
      centerPoint: {x: 0, y: 0},
      pointsPerNm: getTargetPointsPerNm(layout),
      pixelRatio: layout.pixelRatio,
    });
  const requiredArea = getRequiredArea(
    projection.project(previous?.position ?? position),
    projection.project(position),
    layout,
  );
  if (reusable && containsRect(reusable.area, requiredArea)) {
    return {viewport: reusable, position};
  }
  const area = alignToGrid(requiredArea, projection.tileGrid);
  return {viewport: {projection, area, snapshot}, position};
}
