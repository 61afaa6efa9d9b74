import {
  containsRect,
  createCenteredRect,
  expandRect,
  intersectsRect,
  measureDistance,
  translateRect,
  type Point,
  type Rect,
  type Segment,
} from '../geometry';
import {RectIndex} from './RectIndex';

/** Text keeps this distance from the panels and the screen's edges. */
const EDGE_MARGIN_PT = 6;
const ROUTE_WIDTH_PT = 12;
/** Outweighs any number of route crossings. */
const HIDDEN_COST = 1000;

/** The part of the plane where text can be read. */
export interface VisibleArea {
  view: Rect;
  panels: readonly Rect[];
}

export interface PlacementArea extends VisibleArea {
  routeIndex: RectIndex;
}

/** `view` is the screen on the plane; `obstacles` are in screen coordinates. */
export function getVisibleArea(
  view: Rect,
  obstacles: readonly Rect[],
): VisibleArea {
  return {
    view: expandRect(view, -EDGE_MARGIN_PT),
    panels: obstacles.map(obstacle =>
      expandRect(translateRect(obstacle, view), EDGE_MARGIN_PT),
    ),
  };
}

export function isFullyVisible(
  rect: Rect,
  {view, panels}: VisibleArea,
): boolean {
  return (
    containsRect(view, rect) &&
    !panels.some(panel => intersectsRect(panel, rect))
  );
}

function sampleSegment([from, to]: Segment): Point[] {
  const sampleCount = Math.ceil(measureDistance(from, to) / ROUTE_WIDTH_PT);
  return Array.from({length: sampleCount}, (_, index) => ({
    x: from.x + ((to.x - from.x) * index) / sampleCount,
    y: from.y + ((to.y - from.y) * index) / sampleCount,
  }));
}

export function indexRoute(
  trailSegments: readonly Segment[],
  courseDots: readonly Point[],
): RectIndex {
  return new RectIndex(
    [...trailSegments.flatMap(sampleSegment), ...courseDots].map(point => ({
      bounds: createCenteredRect(point, ROUTE_WIDTH_PT),
    })),
  );
}

/** The first of the non-empty `options` that is visible and covers the least of the route. */
export function selectLeastCovered<T extends {bounds: Rect}>(
  options: readonly T[],
  area: PlacementArea,
): T {
  const costs = options.map(
    ({bounds}) =>
      area.routeIndex.findOverlaps(bounds).length +
      (isFullyVisible(bounds, area) ? 0 : HIDDEN_COST),
  );
  return options[costs.indexOf(Math.min(...costs))];
}
