import type {Airport} from '@/models/Airport';
import type {Position} from '@/models/Position';
import {calculateDistanceNm} from '@/utils/geo';

import {AIRPORT_TYPES, type AirportEntry} from './AirportEntry';
import {findRowsByPrefix, type SearchIndex} from './searchIndex';
import {toCodeTerm} from './searchTerms';

export const FIELD_SEPARATOR = '|';
const ID_PREFIX = 'airport-';
const NM_PER_DEGREE_OF_LATITUDE = 60;

/** The file that `npm run import:airports` writes. */
export interface AirportDatabase {
  /** These three columns have one value per airport, largest airport first. */
  rows: string[];
  latitudes: number[];
  longitudes: number[];
  airportSearchIndex: SearchIndex;
  /** Countries and states, each with the rows of its airports. */
  areas: {name: string; rowIndexes: number[]}[];
  areaSearchIndex: SearchIndex;
  timeZones: string[];
}

/** The file holds one string of JSON, so compilers process one literal instead of a million. */
export async function loadAirportDatabase(): Promise<AirportDatabase> {
  const {json} = await import('@/assets/airports/airports.json');
  return JSON.parse(json);
}

export function readEntry(
  database: AirportDatabase,
  rowIndex: number,
): AirportEntry {
  const [
    key,
    ident,
    iataCode,
    name,
    officialName,
    city,
    elevationFt,
    typeIndex,
    timeZoneIndex,
    areaIndex,
    cityPictureId,
  ] = database.rows[rowIndex].split(FIELD_SEPARATOR);
  return {
    airport: {
      id: ID_PREFIX + key,
      ident: ident || null,
      name,
      city,
      lat: database.latitudes[rowIndex],
      lon: database.longitudes[rowIndex],
      elevationFt: elevationFt === '' ? null : Number(elevationFt),
      isCustom: false,
      cityPictureId: cityPictureId || null,
      timeZone: database.timeZones[Number(timeZoneIndex)],
    },
    type: AIRPORT_TYPES[Number(typeIndex)],
    officialName: officialName || null,
    iataCode: iataCode || null,
    areaName: database.areas[Number(areaIndex)].name,
  };
}

export function findEntryById(
  database: AirportDatabase,
  airportId: string,
): AirportEntry | undefined {
  if (!airportId.startsWith(ID_PREFIX)) {
    return undefined;
  }
  const rowPrefix = airportId.slice(ID_PREFIX.length) + FIELD_SEPARATOR;
  const rowIndex = database.rows.findIndex(row => row.startsWith(rowPrefix));
  return rowIndex === -1 ? undefined : readEntry(database, rowIndex);
}

/** The largest airport that has `code` as its ICAO, IATA or local code. */
export function findAirportByCode(
  database: AirportDatabase,
  code: string,
): Airport | undefined {
  const [rowIndex] = findRowsByPrefix(
    database.airportSearchIndex,
    toCodeTerm(code),
  );
  return rowIndex === undefined
    ? undefined
    : readEntry(database, rowIndex).airport;
}

export function findNearestAirport(
  database: AirportDatabase,
  position: Position,
): Airport {
  let nearest = {rowIndex: 0, distanceNm: Infinity};
  database.latitudes.forEach((lat, rowIndex) => {
    const minDistanceNm =
      Math.abs(lat - position.lat) * NM_PER_DEGREE_OF_LATITUDE;
    if (minDistanceNm < nearest.distanceNm) {
      const lon = database.longitudes[rowIndex];
      const distanceNm = calculateDistanceNm(position, {lat, lon});
      if (distanceNm < nearest.distanceNm) {
        nearest = {rowIndex, distanceNm};
      }
    }
  });
  return readEntry(database, nearest.rowIndex).airport;
}
