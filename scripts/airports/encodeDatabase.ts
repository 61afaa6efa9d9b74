import {find as findTimeZones} from 'geo-tz/all';

import {
  FIELD_SEPARATOR,
  type AirportDatabase,
} from '@/features/airports/airportDatabase';
import {AIRPORT_TYPES} from '@/features/airports/AirportEntry';
import {createSearchIndex} from '@/features/airports/searchIndex';

import {
  getAreaName,
  listAirportTerms,
  listAreaTerms,
  listCodes,
} from './airportTerms';
import type {LabeledAirport} from './labelAirports';

/** About 11 m. */
const COORDINATE_DECIMAL_COUNT = 4;

function compareImportance(left: LabeledAirport, right: LabeledAirport) {
  const compareDescending = (getValue: (airport: LabeledAirport) => unknown) =>
    Number(getValue(right)) - Number(getValue(left));
  return (
    compareDescending(({source}) => -AIRPORT_TYPES.indexOf(source.type)) ||
    compareDescending(({cityPictureId}) => cityPictureId !== null) ||
    compareDescending(({isCurated}) => isCurated) ||
    compareDescending(({source}) => source.iataCode !== null) ||
    compareDescending(({source}) => source.longestRunwayFt ?? 0)
  );
}

/** The inverse of `readEntry`. */
function encodeRow(
  airport: LabeledAirport,
  timeZoneIndex: number,
  areaIndex: number,
): string {
  const {source, name} = airport;
  return [
    source.ident.toLowerCase(),
    listCodes(source)[0],
    source.iataCode,
    name,
    [name, `${name} Airport`].includes(source.name) ? null : source.name,
    airport.city,
    source.elevationFt,
    AIRPORT_TYPES.indexOf(source.type),
    timeZoneIndex,
    areaIndex,
    airport.cityPictureId,
  ]
    .map(field => String(field ?? '').replaceAll(FIELD_SEPARATOR, '/'))
    .join(FIELD_SEPARATOR);
}

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

export function encodeDatabase(unsorted: LabeledAirport[]): AirportDatabase {
  const airports = [...unsorted].sort(compareImportance);
  const sources = airports.map(({source}) => source);
  const rowTimeZones = sources.map(({lat, lon}) => findTimeZones(lat, lon)[0]);
  const timeZones = [...new Set(rowTimeZones)].sort();
  const sourcesByArea = new Map(sources.map(row => [getAreaName(row), row]));
  const areas = [...sourcesByArea.keys()].map(name => ({
    name,
    rowIndexes: new Array<number>(),
  }));

  const rows = airports.map((airport, rowIndex) => {
    const areaName = getAreaName(airport.source);
    const areaIndex = areas.findIndex(({name}) => name === areaName);
    areas[areaIndex].rowIndexes.push(rowIndex);
    return encodeRow(
      airport,
      timeZones.indexOf(rowTimeZones[rowIndex]),
      areaIndex,
    );
  });

  return {
    rows,
    latitudes: sources.map(({lat}) => roundCoordinate(lat)),
    longitudes: sources.map(({lon}) => roundCoordinate(lon)),
    airportSearchIndex: createSearchIndex(airports.map(listAirportTerms)),
    areas,
    areaSearchIndex: createSearchIndex(
      [...sourcesByArea.values()].map(listAreaTerms),
    ),
    timeZones,
  };
}
