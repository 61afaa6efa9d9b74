import {createCenteredRect, type Point, type Rect} from './geometry';

/** Sizes in points on a tablet. */
export const CLOSE_AIRCRAFT_SIZE_PT = 96;
export const ROUTE_AIRCRAFT_SIZE_PT = 70;
export const ENDPOINT_MARKER_SIZE_PT = 18;

/** The corners of the icon's square are empty. */
const AIRCRAFT_COVER_RATIO = 0.66;

export function getAircraftBox(point: Point, aircraftSizePt: number): Rect {
  return createCenteredRect(point, aircraftSizePt * AIRCRAFT_COVER_RATIO);
}
