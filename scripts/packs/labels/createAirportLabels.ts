import type {AirportRow} from '../../airports/readAirportDatabase';
import type {Label} from './label';

const MIN_ZOOM_BY_TYPE: Partial<Record<AirportRow['type'], number>> = {
  large_airport: 6.8,
  medium_airport: 7.3,
  small_airport: 7.9,
};
/** Leaves out the farm strips that outnumber towns in much of the Americas. */
const MIN_SMALL_AIRPORT_RUNWAY_FT = 3000;

export function createAirportLabels(airports: AirportRow[]): Label[] {
  return airports.flatMap(
    ({type, longestRunwayFt, ident, gpsCode, name, lat, lon}): Label[] => {
      const minZoom = MIN_ZOOM_BY_TYPE[type];
      const isAirstrip =
        type === 'small_airport' &&
        (longestRunwayFt ?? 0) < MIN_SMALL_AIRPORT_RUNWAY_FT;
      const code = gpsCode ?? ident;
      // An ident such as US-0123 is OurAirports' own and means nothing to a pilot.
      return minZoom === undefined || isAirstrip || code.includes('-')
        ? []
        : [{name, lat, lon, minZoom, details: {kind: 'airport', ident: code}}];
    },
  );
}
