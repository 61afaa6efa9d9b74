import {z} from 'zod';

import {i18n} from '@/i18n';
import type {Airport} from '@/models/Airport';
import {createTextSchema} from '@/utils/createTextSchema';
import {formatNumber} from '@/utils/formatQuantity';

import type {AirportCatalog} from './airportCatalog';
import {findAirportByCode, findNearestAirport} from './airportDatabase';
import {parseAltitudeFt} from './parseAltitudeFt';
import {
  parseCoordinate,
  type Axis,
  type CoordinateError,
} from './parseCoordinate';

const MAX_NAME_LENGTH = 60;
const MIN_ELEVATION_FT = -1500;
const MAX_ELEVATION_FT = 25_000;
const IDENT_PATTERN = /^[A-Z0-9]{3,4}$/;
/** About 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;

const nameSchema = createTextSchema(MAX_NAME_LENGTH);

const elevationSchema = z.string().transform((text, context) => {
  if (text.trim() === '') {
    return null;
  }
  const elevationFt = parseAltitudeFt(text, 'ft');
  if (
    elevationFt === null ||
    elevationFt < MIN_ELEVATION_FT ||
    elevationFt > MAX_ELEVATION_FT
  ) {
    context.addIssue(
      i18n.t('airports.error.elevation', {
        min: formatNumber(MIN_ELEVATION_FT),
        max: formatNumber(MAX_ELEVATION_FT),
      }),
    );
  }
  return elevationFt;
});

function getCoordinateMessage(error: CoordinateError, axis: Axis): string {
  return error === 'sign_conflict' || error === 'invalid_minutes'
    ? i18n.t(`airports.error.coordinate.${error}`)
    : i18n.t(`airports.error.${axis}.${error}`);
}

function createCoordinateSchema(axis: Axis) {
  return z.string().transform((text, context) => {
    const result = parseCoordinate(text, axis);
    if ('error' in result) {
      context.addIssue(getCoordinateMessage(result.error, axis));
      return z.NEVER;
    }
    return result.degrees;
  });
}

function createIdentSchema(catalog: AirportCatalog, airportId: string) {
  return z.string().transform((text, context) => {
    const ident = text.trim().toUpperCase();
    if (ident === '') {
      return null;
    }
    if (!IDENT_PATTERN.test(ident)) {
      context.addIssue(i18n.t('airports.error.identFormat'));
      return z.NEVER;
    }
    const owner =
      catalog.customEntries.find(({airport}) => airport.ident === ident)
        ?.airport ?? findAirportByCode(catalog.database, ident);
    if (owner && owner.id !== airportId) {
      context.addIssue(
        i18n.t('airports.error.identTaken', {ident, name: owner.name}),
      );
    }
    return ident;
  });
}

/** Converts the form's texts to the custom airfield `airportId`. */
export function createAirportFormSchema(
  catalog: AirportCatalog,
  airportId: string,
) {
  return z
    .object({
      name: nameSchema.min(1, i18n.t('airports.error.nameRequired')),
      ident: createIdentSchema(catalog, airportId),
      city: nameSchema,
      lat: createCoordinateSchema('lat'),
      lon: createCoordinateSchema('lon'),
      elevationFt: elevationSchema,
      /** Null selects the zone of the nearest built-in airport. */
      timeZone: z.string().nullable(),
    })
    .transform((fields): Airport => ({
      ...fields,
      id: airportId,
      isCustom: true,
      cityPictureId: null,
      timeZone:
        fields.timeZone ??
        findNearestAirport(catalog.database, fields).timeZone,
    }));
}

export type AirportFormValues = z.input<
  ReturnType<typeof createAirportFormSchema>
>;

export function toCoordinateText(degrees: number): string {
  return String(Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)));
}

export function toAirportFormValues(
  {database}: AirportCatalog,
  airport: Airport | undefined,
): AirportFormValues {
  const hasOwnTimeZone =
    airport !== undefined &&
    airport.timeZone !== findNearestAirport(database, airport).timeZone;
  return {
    name: airport?.name ?? '',
    ident: airport?.ident ?? '',
    city: airport?.city ?? '',
    lat: airport ? toCoordinateText(airport.lat) : '',
    lon: airport ? toCoordinateText(airport.lon) : '',
    elevationFt: String(airport?.elevationFt ?? ''),
    timeZone: hasOwnTimeZone ? airport.timeZone : null,
  };
}
