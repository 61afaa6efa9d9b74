import type {AirportRow} from '../../airports/readAirportDatabase';
import type {Label} from './label';

/** These rank a regional airport after the town that it serves. */
const MIN_ZOOM_BY_TYPE: Partial<Record<AirportRow['type'], number>> = {
  large_airport: 6.8,
  medium_airport: 8.2,
  small_airport: 8.7,
};
/** Leaves out the private strips that outnumber towns in much of the Americas. */
const ICAO_CODE_PATTERN = /^[A-Z]{4}$/;
const MIN_SMALL_AIRPORT_RUNWAY_FT = 3000;

export function createAirportLabels(airports: AirportRow[]): Label[] {
  return airports.flatMap(
    ({type, longestRunwayFt, ident, gpsCode, name, lat, lon}): Label[] => {
      const minZoom = MIN_ZOOM_BY_TYPE[type];
      const hasIcaoCode = [ident, gpsCode].some(
        text => text && ICAO_CODE_PATTERN.test(text),
      );
      const isAirstrip =
        type === 'small_airport' &&
        (longestRunwayFt ?? 0) < MIN_SMALL_AIRPORT_RUNWAY_FT;
      return minZoom && hasIcaoCode && !isAirstrip
        ? [{name, lat, lon, minZoom, details: {kind: 'airport'}}]
        : [];
    },
  );
}
