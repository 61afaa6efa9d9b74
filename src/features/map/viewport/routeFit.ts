import {dequal} from 'dequal';

import type {Position} from '@/models/Position';

import {
  createCenteredRect,
  expandRect,
  getCenter,
  getFreeArea,
} from '../geometry';
import type {MapLayout} from './MapLayout';

/** Room around the route for the aircraft and the tags, as a share of the free area's shorter side. */
const PADDING_RATIO = 0.13;
const MIN_PADDING_PT = 26;
/** Even a small map leaves room for a tag above and below the route, up to a share of its height. */
const TAG_ROOM_PT = 64;
const MAX_TAG_ROOM_RATIO = 0.26;
const MIN_FIT_SIZE_PT = 40;

interface RouteFrame {
  layout: MapLayout;
  origin: Position;
  destination: Position;
}

export interface RouteFitInput extends RouteFrame {
  trail: readonly Position[];
  position: Position | null;
}

export interface FittedViewport<V> {
  /** Its plane coordinates are the map's own screen coordinates. */
  viewport: V;
  /** The fit lasts until this is false for a flown position. */
  isShown: (position: Position) => boolean;
}

export interface Fit<V> extends FittedViewport<V> {
  frame: RouteFrame;
  checkedTrailLength: number;
}

/** The flight is fitted to `fitArea`, and may then stray as far as `limits`. */
export function getFitAreas({size, insets}: MapLayout) {
  const freeArea = getFreeArea(size, insets);
  const paddingPt = Math.max(
    MIN_PADDING_PT,
    Math.min(freeArea.width, freeArea.height) * PADDING_RATIO,
  );
  const verticalPaddingPt = Math.max(
    paddingPt,
    Math.min(TAG_ROOM_PT, freeArea.height * MAX_TAG_ROOM_RATIO),
  );
  const fitArea = createCenteredRect(
    getCenter(freeArea),
    Math.max(MIN_FIT_SIZE_PT, freeArea.width - 2 * paddingPt),
    Math.max(MIN_FIT_SIZE_PT, freeArea.height - 2 * verticalPaddingPt),
  );
  return {fitArea, limits: expandRect(fitArea, paddingPt / 2)};
}

/** Keeps the previous viewport for as long as it shows the whole flight. */
export function updateFit<V>(
  previous: Fit<V> | null,
  input: RouteFitInput,
  fitViewport: (input: RouteFitInput) => FittedViewport<V>,
): Fit<V> {
  const {trail, position, ...frame} = input;
  const checkedTrailLength = trail.length;
  if (previous && dequal(previous.frame, frame)) {
    const {isShown} = previous;
    // A trail that got shorter was thinned, so its indices have changed.
    const uncheckedTrail =
      trail.length < previous.checkedTrailLength
        ? trail
        : trail.slice(previous.checkedTrailLength);
    if (uncheckedTrail.every(isShown) && (!position || isShown(position))) {
      return {...previous, checkedTrailLength};
    }
  }
  return {...fitViewport(input), frame, checkedTrailLength};
}
