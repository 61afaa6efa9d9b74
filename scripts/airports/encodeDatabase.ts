import {find as findTimeZones} from 'geo-tz/all';

import {CITY_PICTURE_NAMES} from '@/constants/cityPictures';
import {
  FIELD_SEPARATOR,
  type AirportDatabase,
} from '@/features/airports/airportDatabase';
import {AIRPORT_TYPES} from '@/features/airports/AirportEntry';
import {buildSearchText} from '@/features/airports/searchText';

import type {LabeledAirport} from './labelAirports';
import {LOCAL_CITY_NAMES} from './localCityNames';
import type {SourceAirport} from './readSourceAirports';

/** About 11 m. */
const COORDINATE_DECIMAL_COUNT = 4;
const COUNTRIES_WITH_STATE_NAMES = ['US', 'CA', 'AU'];
const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE',
  GB: 'UK',
  US: 'USA',
};
/** Every area matches these, so "liberec airport" finds Liberec Airfield. */
const GENERIC_WORDS = 'airport airfield';
/** OurAirports numbers airports that have no code, such as US-0412. */
const PLACEHOLDER_IDENT = /^[A-Z]{2}-/;

function compareImportance(left: LabeledAirport, right: LabeledAirport) {
  const compareDescending = (getValue: (airport: LabeledAirport) => unknown) =>
    Number(getValue(right)) - Number(getValue(left));
  return (
    compareDescending(({source}) => -AIRPORT_TYPES.indexOf(source.type)) ||
    compareDescending(({cityPictureId}) => cityPictureId !== null) ||
    compareDescending(({source}) => source.iataCode !== null) ||
    compareDescending(({source}) => source.longestRunwayFt ?? 0)
  );
}

/** The code that pilots use comes first: 0B8 before K0B8, which OurAirports derives from it. */
function listCodes(source: SourceAirport): string[] {
  const {ident, gpsCode, localCode, iataCode} = source;
  const isFaaOnly = source.countryCode === 'US' && /\d/.test(gpsCode ?? ident);
  return [
    isFaaOnly ? localCode : null,
    gpsCode,
    PLACEHOLDER_IDENT.test(ident) ? null : ident,
    localCode,
    iataCode,
  ].filter(code => code !== null);
}

function getAreaName({countryCode, countryName, regionName}: SourceAirport) {
  return COUNTRIES_WITH_STATE_NAMES.includes(countryCode) &&
    /^\w/.test(regionName)
    ? `${regionName}, ${COUNTRY_ALIASES[countryCode] ?? countryName}`
    : countryName;
}

function encodeArea(source: SourceAirport) {
  const name = getAreaName(source);
  const hasStateName = name !== source.countryName;
  const searchText = buildSearchText(
    [],
    [
      name,
      source.countryName,
      hasStateName ? source.regionCode : source.countryCode,
      COUNTRY_ALIASES[source.countryCode] ?? '',
      GENERIC_WORDS,
    ],
  );
  return {name, searchText};
}

/** The inverse of `readEntry`. */
function encodeRow(airport: LabeledAirport, timeZoneIndex: number): string {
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
    airport.cityPictureId,
  ]
    .map(field => String(field ?? '').replaceAll(FIELD_SEPARATOR, '/'))
    .join(FIELD_SEPARATOR);
}

function encodeSearchText({source, name, city, cityPictureId}: LabeledAirport) {
  return buildSearchText(listCodes(source), [
    // The first word ranks highest, and Farnborough is as much London's as Luton is.
    cityPictureId ? CITY_PICTURE_NAMES[cityPictureId] : '',
    name,
    source.name,
    city,
    source.city ?? '',
    source.keywords,
    source.type === 'large_airport' ? (LOCAL_CITY_NAMES[city] ?? '') : '',
  ]);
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
  const areaNames = [...sourcesByArea.keys()];

  return {
    timeZones,
    areas: [...sourcesByArea.values()].map(encodeArea),
    majorAirportCount: sources.findIndex(({type}) => type === 'small_airport'),
    rows: airports.map((airport, rowIndex) =>
      encodeRow(airport, timeZones.indexOf(rowTimeZones[rowIndex])),
    ),
    searchTexts: airports.map(encodeSearchText),
    areaIndexes: sources.map(row => areaNames.indexOf(getAreaName(row))),
    latitudes: sources.map(({lat}) => roundCoordinate(lat)),
    longitudes: sources.map(({lon}) => roundCoordinate(lon)),
  };
}
