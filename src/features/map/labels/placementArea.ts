import {
  containsRect,
  createCenteredRect,
  expandRect,
  getFreeArea,
  intersectsRect,
  measureDistance,
  translateRect,
  type Point,
  type Rect,
  type Segment,
  type Size,
} from '../geometry';
import {RectIndex} from './RectIndex';

/** Text keeps this distance from the panels and the screen's edges. */
const EDGE_MARGIN_PT = 6;
/** A narrower gap between a panel and the screen's edge, as at the status bar or the home bar, holds no text. */
const MIN_EDGE_GAP_PT = 80;
const ROUTE_WIDTH_PT = 12;
/** Nearer to the route than this, text is covered when the aircraft passes. */
const WING_CLEARANCE_PT = 20;
/** Outweighs any number of route crossings. */
export const HIDDEN_COST = 1000;

/** The part of the plane where text can be read. */
export interface VisibleArea {
  view: Rect;
  panels: readonly Rect[];
}

export interface PlacementArea extends VisibleArea {
  routeIndex: RectIndex;
}

function extendToNearEdges({x, y, width, height}: Rect, screen: Size): Rect {
  const closeGap = (gapPt: number) => (gapPt < MIN_EDGE_GAP_PT ? 0 : gapPt);
  return getFreeArea(screen, {
    top: closeGap(y),
    right: closeGap(screen.width - x - width),
    bottom: closeGap(screen.height - y - height),
    left: closeGap(x),
  });
}

/** `view` is the screen on the plane; `obstacles` are in screen coordinates. */
export function getVisibleArea(
  view: Rect,
  obstacles: readonly Rect[],
): VisibleArea {
  return {
    view: expandRect(view, -EDGE_MARGIN_PT),
    panels: obstacles.map(obstacle =>
      expandRect(
        translateRect(extendToNearEdges(obstacle, view), view),
        EDGE_MARGIN_PT,
      ),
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

/** Whether the route runs through `textBox`, and does not only touch it. */
export function isCrossedByRoute(
  textBox: Rect,
  {routeIndex}: PlacementArea,
): boolean {
  return (
    routeIndex.findOverlaps(expandRect(textBox, -ROUTE_WIDTH_PT / 2)).length > 0
  );
}

/** 0 for text that is visible and far from the route. */
export function calculateCost(textBox: Rect, area: PlacementArea): number {
  const nearbySamples = area.routeIndex.findOverlaps(
    expandRect(textBox, WING_CLEARANCE_PT),
  );
  const crossingCount = nearbySamples.filter(sample =>
    intersectsRect(sample.bounds, textBox),
  ).length;
  return (
    Math.min(1, nearbySamples.length) +
    crossingCount +
    (isFullyVisible(textBox, area) ? 0 : HIDDEN_COST)
  );
}
