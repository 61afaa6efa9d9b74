/** Sizes in points on a tablet. */
export const CLOSE_AIRCRAFT_SIZE_PT = 88;
export const ROUTE_AIRCRAFT_SIZE_PT = 62;
export const ENDPOINT_MARKER_SIZE_PT = 18;
