import {i18n} from '@/i18n';
import type {Units} from '@/models/Units';

import {
  convertAltitude,
  convertDistance,
  convertSpeed,
  convertTemperature,
} from './units';

export const UNKNOWN_VALUE_TEXT = '--';
const MINUS_SIGN = '−';
/** Distances below this value, in the display unit, get one decimal. */
const DECIMAL_DISTANCE_LIMIT = 9.95;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

const NUMBER_FORMATS = [0, 1].map(
  digitCount =>
    new Intl.NumberFormat('en-US', {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }),
);

/** Display text, split so that the value and its unit can be styled apart. */
export interface Quantity {
  value: string;
  unit: string;
}

export function formatNumber(
  value: number | null,
  fractionDigitCount: 0 | 1 = 0,
): string {
  if (value === null || !Number.isFinite(value)) {
    return UNKNOWN_VALUE_TEXT;
  }
  const roundedValue = Number(value.toFixed(fractionDigitCount));
  const sign = roundedValue < 0 ? MINUS_SIGN : '';
  return (
    sign + NUMBER_FORMATS[fractionDigitCount].format(Math.abs(roundedValue))
  );
}

export function formatDistance(
  distanceNm: number | null,
  unit: Units['distanceUnit'],
): Quantity {
  const distance =
    distanceNm === null ? null : convertDistance(distanceNm, unit);
  const hasDecimal = distance !== null && distance < DECIMAL_DISTANCE_LIMIT;
  return {
    value: formatNumber(distance, hasDecimal ? 1 : 0),
    unit: i18n.t(`units.symbol.${unit}`),
  };
}

export function formatSpeed(
  speedKt: number | null,
  unit: Units['speedUnit'],
): Quantity {
  const speed = speedKt === null ? null : convertSpeed(speedKt, unit);
  return {value: formatNumber(speed), unit: i18n.t(`units.symbol.${unit}`)};
}

export function formatAltitude(
  altitudeFt: number | null,
  unit: Units['altUnit'],
): Quantity {
  const altitude =
    altitudeFt === null ? null : convertAltitude(altitudeFt, unit);
  return {value: formatNumber(altitude), unit: i18n.t(`units.symbol.${unit}`)};
}

export function formatTemperature(
  temperatureC: number | null,
  unit: Units['tempUnit'],
  fractionDigitCount: 0 | 1 = 0,
): Quantity {
  const temperature =
    temperatureC === null ? null : convertTemperature(temperatureC, unit);
  return {
    value: formatNumber(temperature, fractionDigitCount),
    unit: i18n.t(`units.symbol.${unit}`),
  };
}

export function joinQuantity({value, unit}: Quantity): string {
  return `${value} ${unit}`.trim();
}

export function getCompassPoint(bearingDeg: number) {
  const sectorDeg = 360 / COMPASS_POINTS.length;
  return COMPASS_POINTS[
    Math.round(bearingDeg / sectorDeg) % COMPASS_POINTS.length
  ];
}
