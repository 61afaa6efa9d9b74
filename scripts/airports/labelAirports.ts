import {parse} from 'csv-parse/sync';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {z} from 'zod';

import {
  CITY_PICTURE_NAMES,
  isCityPictureId,
  type CityPictureId,
} from '@/constants/cityPictures';
import {calculateDistanceNm} from '@/utils/geo';

import {cleanCity, shortenName} from './airportNames';
import {nameMajorAirport} from './nameMajorAirport';
import type {SourceAirport} from './readSourceAirports';

/** Separates London from London, Ontario. */
const MAX_CITY_DISTANCE_NM = 20;

const curatedRowSchema = z.object({
  ident: z.string(),
  name: z.string().min(1),
  city: z.string().min(1),
  cityPictureId: z
    .string()
    .refine(id => id === '' || isCityPictureId(id), 'Unknown cityPictureId')
    .transform(id => (isCityPictureId(id) ? id : null)),
  keywords: z.string(),
});

/** A source row with the names and the picture that the app shows for it. */
export interface LabeledAirport {
  source: SourceAirport;
  name: string;
  city: string;
  cityPictureId: CityPictureId | null;
  isCurated: boolean;
}

function readCuratedAirports(sources: SourceAirport[]): LabeledAirport[] {
  const csvText = readFileSync(join(__dirname, 'curatedAirports.csv'));
  const rows = z.array(curatedRowSchema).parse(parse(csvText, {columns: true}));
  return rows.map(({ident, keywords, ...labels}) => {
    const source = sources.find(airport => airport.ident === ident);
    if (source === undefined) {
      throw new Error(`curatedAirports.csv: no airport has ident ${ident}`);
    }
    return {
      ...labels,
      source: {...source, keywords: `${source.keywords} ${keywords}`},
      isCurated: true,
    };
  });
}

/** The picture of a nearby curated airport, when `source` gives that city as its own. */
function findCityPictureId(
  source: SourceAirport,
  curatedAirports: LabeledAirport[],
): CityPictureId | null {
  const neighbor = curatedAirports.find(
    curated =>
      curated.cityPictureId !== null &&
      source.city?.includes(CITY_PICTURE_NAMES[curated.cityPictureId]) &&
      calculateDistanceNm(source, curated.source) <= MAX_CITY_DISTANCE_NM,
  );
  return neighbor?.cityPictureId ?? null;
}

export function isMajorAirport({type}: SourceAirport): boolean {
  return type === 'large_airport' || type === 'medium_airport';
}

function deriveNames(source: SourceAirport) {
  const names = {name: shortenName(source.name), city: cleanCity(source.city)};
  const isMajorCivilAirport =
    isMajorAirport(source) && /airport/i.test(source.name);
  return isMajorCivilAirport ? nameMajorAirport(names, source) : names;
}

export function labelAirports(sources: SourceAirport[]): LabeledAirport[] {
  const curatedAirports = readCuratedAirports(sources);
  return sources.map(
    source =>
      curatedAirports.find(
        curated => curated.source.ident === source.ident,
      ) ?? {
        source,
        ...deriveNames(source),
        cityPictureId: findCityPictureId(source, curatedAirports),
        isCurated: false,
      },
  );
}
