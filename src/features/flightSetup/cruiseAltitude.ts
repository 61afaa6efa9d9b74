import {parseAltitudeFt} from '@/features/airports/parseAltitudeFt';
import type {AircraftType} from '@/models/Flight';
import type {Units} from '@/models/Units';
import {formatNumber} from '@/utils/formatQuantity';
import {convertAltitude} from '@/utils/units';

type AltitudeUnit = Units['altUnit'];

/** The minimum also refuses a flight level typed without "FL", such as 410. */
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
const FLIGHT_LEVEL_PATTERN = /^FL? ?(\d{1,3})$/i;
const FEET_PER_FLIGHT_LEVEL = 100;

/** Returns null for text that is unreadable or outside the limits. */
export function parseCruiseAltitudeFt(
  text: string,
  unit: AltitudeUnit,
): number | null {
  const flightLevel = FLIGHT_LEVEL_PATTERN.exec(text.trim())?.[1];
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
): string {
  const altitudeFt = parseCruiseAltitudeFt(text, fromUnit);
  if (altitudeFt === null || fromUnit === toUnit) {
    return text;
  }
  const step = ROUNDING_STEPS[toUnit];
  return formatNumber(
    Math.round(convertAltitude(altitudeFt, toUnit) / step) * step,
  );
}
