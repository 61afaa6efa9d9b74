import type {AirportEntry} from './AirportEntry';
import {AXES, type Axis} from './parseCoordinate';

/** Degrees, minutes and seconds, such as `47°06′30″N`. */
export function formatCoordinate(degrees: number, axis: Axis): string {
  const {degreeDigitCount, positive, negative} = AXES[axis];
  const totalSeconds = Math.round(Math.abs(degrees) * 3600);
  const padNumber = (value: number, digitCount = 2) =>
    String(Math.floor(value)).padStart(digitCount, '0');
  return [
    `${padNumber(totalSeconds / 3600, degreeDigitCount)}°`,
    `${padNumber((totalSeconds / 60) % 60)}′`,
    `${padNumber(totalSeconds % 60)}″`,
    degrees < 0 ? negative : positive,
  ].join('');
}

/** Such as `Teterboro, New Jersey, USA`. Empty for a custom airfield without a city. */
export function formatLocation({airport, areaName}: AirportEntry): string {
  return [...new Set([airport.city, areaName])].filter(Boolean).join(', ');
}
