import {parseAltitudeFt} from '@/features/airports/parseAltitudeFt';
import type {AircraftType} from '@/models/Flight';
import type {Units} from '@/models/Units';
import {formatNumber} from '@/utils/formatQuantity';
import {convertAltitude} from '@/utils/units';

type AltitudeUnit = Units['altUnit'];

export const CRUISE_ALTITUDE_LIMITS = {
  ft: {min: 500, max: 60_000},
  m: {min: 150, max: 18_300},
};
const DEFAULT_CRUISE_ALTITUDES = {
  airline: {ft: 37_000, m: 11_300},
  jet: {ft: 41_000, m: 12_500},
  single: {ft: 6500, m: 2000},
  heli: {ft: 2000, m: 600},
};
/** A converted altitude is rounded to these steps, so converting it back restores whole hundreds of feet. */
const ROUNDING_STEPS = {ft: 100, m: 10};
/** FL410, and the flight plan forms F410 and A045. */
const FLIGHT_LEVEL_PATTERN = /^(?:FL?|A)[ -]?(\d{1,3})$/i;
const BARE_FLIGHT_LEVEL_PATTERN = /^(\d{2,3})$/;
const FEET_PER_FLIGHT_LEVEL = 100;

/** A jet's "510" is FL510, whereas a helicopter's "500" is 500 ft. */
function findFlightLevel(
  text: string,
  unit: AltitudeUnit,
  aircraftType: AircraftType,
): string | undefined {
  const allowsBareLevel =
    unit === 'ft' && (aircraftType === 'jet' || aircraftType === 'airline');
  const match =
    FLIGHT_LEVEL_PATTERN.exec(text) ??
    (allowsBareLevel ? BARE_FLIGHT_LEVEL_PATTERN.exec(text) : null);
  return match?.[1];
}

/** Returns null for text that is unreadable or outside the limits. */
export function parseCruiseAltitudeFt(
  text: string,
  unit: AltitudeUnit,
  aircraftType: AircraftType,
): number | null {
  const flightLevel = findFlightLevel(text.trim(), unit, aircraftType);
  const altitudeFt = flightLevel
    ? Number(flightLevel) * FEET_PER_FLIGHT_LEVEL
    : parseAltitudeFt(text, unit);
  if (altitudeFt === null) {
    return null;
  }
  const {min, max} = CRUISE_ALTITUDE_LIMITS[unit];
  const altitude = Math.round(convertAltitude(altitudeFt, unit));
  return altitude >= min && altitude <= max ? altitudeFt : null;
}

export function getDefaultCruiseAltitudeText(
  aircraftType: AircraftType,
  unit: AltitudeUnit,
): string {
  return formatNumber(DEFAULT_CRUISE_ALTITUDES[aircraftType][unit]);
}

/** Invalid text is returned unchanged. */
export function convertCruiseAltitudeText(
  text: string,
  fromUnit: AltitudeUnit,
  toUnit: AltitudeUnit,
  aircraftType: AircraftType,
): string {
  const altitudeFt = parseCruiseAltitudeFt(text, fromUnit, aircraftType);
  if (altitudeFt === null || fromUnit === toUnit) {
    return text;
  }
  const step = ROUNDING_STEPS[toUnit];
  return formatNumber(
    Math.round(convertAltitude(altitudeFt, toUnit) / step) * step,
  );
}
