import {
  containsRect,
  measureDistance,
  type Point,
  type Rect,
} from '../geometry';
import {
  getCloseView,
  type CloseViewport,
  type FlightSnapshot,
} from './closeViewport';
import type {MapLayout} from './MapLayout';

/** Smaller moves, such as GPS noise while parked, are ignored. */
const MIN_MOVE_PT = 0.5;

interface CameraStop extends FlightSnapshot {
  point: Point;
}

/** The close view's current move across the loaded viewport. */
export interface CloseCamera {
  viewport: CloseViewport;
  from: CameraStop;
  to: CameraStop;
  /** Counts the moves that cannot be animated, because no tiles join their ends. */
  jumpCount: number;
}

/**
 * Follows `latest` only as far as `viewport` fills the screen, so that the
 * previous picture stays while tiles load.
 */
export function updateCloseCamera(
  previous: CloseCamera | null,
  viewport: CloseViewport,
  latest: FlightSnapshot,
  layout: MapLayout,
): CloseCamera {
  const createStop = (snapshot: FlightSnapshot): CameraStop => ({
    ...snapshot,
    point: viewport.projection.project(snapshot.position),
  });
  const isLoaded = ({point}: CameraStop) =>
    containsRect(viewport.area, getCloseView(point, layout));

  const latestStop = createStop(latest);
  if (previous?.viewport === viewport && !isLoaded(latestStop)) {
    return previous;
  }
  const to = isLoaded(latestStop) ? latestStop : createStop(viewport.snapshot);
  if (
    previous?.viewport.projection !== viewport.projection ||
    !isLoaded(previous.to)
  ) {
    return {viewport, from: to, to, jumpCount: (previous?.jumpCount ?? 0) + 1};
  }
  return measureDistance(previous.to.point, to.point) < MIN_MOVE_PT
    ? {...previous, viewport}
    : {...previous, viewport, from: previous.to, to};
}

/**
 * The enlargement about the aircraft at which the loaded tiles fill the screen.
 * It exceeds 1 from a rotation until the tiles for the new `layout` have loaded.
 */
export function calculateCoverScale(
  {viewport: {area}, to: {point}}: CloseCamera,
  layout: MapLayout,
): number {
  const listEdgeDistances = ({x, y, width, height}: Rect) => [
    point.x - x,
    point.y - y,
    x + width - point.x,
    y + height - point.y,
  ];
  const loadedDistances = listEdgeDistances(area);
  return Math.max(
    1,
    ...listEdgeDistances(getCloseView(point, layout)).map(
      (distance, index) => distance / loadedDistances[index],
    ),
  );
}
