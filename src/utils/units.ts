import type {Units} from '@/models/Units';

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_NM = 1852;
export const KNOTS_PER_METER_PER_SECOND = 1.94384;

const DISTANCE_UNITS_PER_NM = {nm: 1, sm: 1.15078, km: METERS_PER_NM / 1000};
const SPEED_UNITS_PER_METER_PER_SECOND = {
  kt: KNOTS_PER_METER_PER_SECOND,
  kmh: 3.6,
  mph: 2.23694,
};

export function convertDistance(
  distanceNm: number,
  unit: Units['distanceUnit'],
): number {
  return distanceNm * DISTANCE_UNITS_PER_NM[unit];
}

export function convertSpeed(
  speedKt: number,
  unit: Units['speedUnit'],
): number {
  return (
    (speedKt / KNOTS_PER_METER_PER_SECOND) *
    SPEED_UNITS_PER_METER_PER_SECOND[unit]
  );
}

export function convertAltitude(
  altitudeFt: number,
  unit: Units['altUnit'],
): number {
  return unit === 'ft' ? altitudeFt : altitudeFt * METERS_PER_FOOT;
}

export function convertTemperature(
  temperatureC: number,
  unit: Units['tempUnit'],
): number {
  return unit === 'c' ? temperatureC : (temperatureC * 9) / 5 + 32;
}
