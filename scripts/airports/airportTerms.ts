import {pairs} from 'd3-array';

import {CITY_PICTURE_NAMES} from '@/constants/cityPictures';
import {
  listSearchTerms,
  splitSearchWords,
  toFirstWordTerm,
} from '@/features/airports/searchTerms';

import {isMajorAirport, type LabeledAirport} from './labelAirports';
import {LOCAL_CITY_NAMES} from './localCityNames';
import type {SourceAirport} from './readSourceAirports';

const COUNTRIES_WITH_STATE_NAMES = ['US', 'CA', 'AU'];
const COUNTRY_ALIASES: Partial<Record<string, string>> = {
  AE: 'UAE',
  GB: 'UK',
  US: 'USA',
};
/** People omit the space after a short word only. */
const MAX_JOINED_WORD_LENGTH = 5;
/** OurAirports numbers airports that have no code, such as US-0412. */
const PLACEHOLDER_IDENT = /^[A-Z]{2}-/;

/** The code that pilots use comes first: 0B8 before K0B8, which OurAirports derives from it. */
export function listCodes(source: SourceAirport): string[] {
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

/** The first word of `name`, and each pair of words as one: `sugarland`, `opalocka`. */
function listProminentTerms(name: string): string[] {
  const words = splitSearchWords(name);
  return [
    ...words.slice(0, 1).map(toFirstWordTerm),
    ...pairs(words)
      .filter(([word]) => word.length <= MAX_JOINED_WORD_LENGTH)
      .map(pair => pair.join('')),
  ];
}

export function listAirportTerms(airport: LabeledAirport): string[] {
  const {source, name, city, cityPictureId} = airport;
  const isProminent = airport.isCurated || isMajorAirport(source);
  const mainNames = [
    name,
    city,
    cityPictureId && CITY_PICTURE_NAMES[cityPictureId],
    source.type === 'large_airport' && LOCAL_CITY_NAMES[city],
  ].filter(mainName => typeof mainName === 'string');
  const otherNames = [source.name, source.city ?? '', source.keywords];
  return [
    ...(isProminent ? mainNames.flatMap(listProminentTerms) : []),
    ...listSearchTerms(listCodes(source), [...mainNames, ...otherNames]),
  ];
}

function hasStateName({countryCode, regionName}: SourceAirport): boolean {
  const isAssigned = regionName !== '' && regionName !== '(unassigned)';
  return isAssigned && COUNTRIES_WITH_STATE_NAMES.includes(countryCode);
}

export function getAreaName(source: SourceAirport): string {
  const {countryCode, countryName, regionName} = source;
  return hasStateName(source)
    ? `${regionName}, ${COUNTRY_ALIASES[countryCode] ?? countryName}`
    : countryName;
}

export function listAreaTerms(source: SourceAirport): string[] {
  const names = [
    getAreaName(source),
    source.countryName,
    hasStateName(source) ? source.regionCode : source.countryCode,
    COUNTRY_ALIASES[source.countryCode] ?? '',
  ];
  return listSearchTerms([], names);
}
