import {createCenteredRect, type Point, type Rect} from './geometry';

/** Sizes in points on a tablet. */
export const CLOSE_AIRCRAFT_SIZE_PT = 96;
export const ROUTE_AIRCRAFT_SIZE_PT = 70;
/** Stands in for the aircraft's size on a map without one, where tags sit closer. */
export const ENDPOINT_CLEARANCE_PT = 40;
export const ENDPOINT_MARKER_SIZE_PT = 18;

/** The corners of the icon's square are empty. */
const AIRCRAFT_COVER_RATIO = 0.94;

export function getAircraftBox(point: Point, aircraftSizePt: number): Rect {
  return createCenteredRect(point, aircraftSizePt * AIRCRAFT_COVER_RATIO);
}
