/** Sizes in points on a tablet. */
export const CLOSE_AIRCRAFT_SIZE_PT = 96;
export const ROUTE_AIRCRAFT_SIZE_PT = 70;
export const ENDPOINT_MARKER_SIZE_PT = 18;
