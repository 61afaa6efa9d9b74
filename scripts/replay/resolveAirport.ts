import {
  findAirportByCode,
  loadAirportDatabase,
} from '@/features/airports/airportDatabase';
import {airportSchema, type Airport} from '@/models/Airport';

import {InputError} from './InputError';

function parseCoordinates(argument: string): Airport | undefined {
  const [lat, lon, elevationFt = null, ...extraValues] = argument
    .split(',')
    .map(text => (text.trim() === '' ? null : Number(text.replace('−', '-'))));
  if (extraValues.length > 0) {
    return undefined;
  }
  return airportSchema.safeParse({
    id: argument,
    ident: null,
    name: argument,
    city: '',
    lat,
    lon,
    elevationFt: elevationFt === null ? null : Math.round(elevationFt),
    isCustom: true,
    cityPictureId: null,
    timeZone: 'UTC',
  }).data;
}

/** `argument` is an ident or `lat,lon,elevationFt`. An omitted elevation is unknown. */
export async function resolveAirport(
  optionName: string,
  argument: string,
): Promise<Airport> {
  const airport = argument.includes(',')
    ? parseCoordinates(argument)
    : findAirportByCode(await loadAirportDatabase(), argument);
  if (airport === undefined) {
    throw new InputError(
      `${optionName} "${argument}" is neither a known ident nor a valid lat,lon,elevationFt`,
    );
  }
  return airport;
}
