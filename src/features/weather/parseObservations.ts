import {parseMetar, SpeedUnit} from 'metar-taf-parser';

import {DAY_MS, MINUTE_MS} from '@/constants/time';
import type {Weather} from '@/models/WeatherReport';
import {KNOTS_PER_METER_PER_SECOND, METERS_PER_NM} from '@/utils/units';

import {classifySky} from './sky';

/** Stations publish a report some minutes before its nominal time. */
const MAX_FUTURE_OFFSET_MS = 30 * MINUTE_MS;

const HEADER_PATTERN = /^[A-Z][A-Z\d]{3} (\d\d)([01]\d|2[0-3])([0-5]\d)Z /;
const REPORT_SEPARATOR_PATTERN = / (?=[A-Z][A-Z\d]{3} \d{6}Z)/;
/** The pressure, a trend or remarks, and all that follows. */
const TRAILING_TEXT_PATTERN = / ([AQ]\d{4}|BECMG|INTER|RMK|TAF|TEMPO)\b.*/;
/** The temperature follows the wind and the sky. The dew point may be missing. */
const TEMPERATURE_TO_END_PATTERN = / (M?\d\d)\/(M?\d\d|\/\/|XX|M)?( .*|$)/;

const KNOTS_PER_UNIT = {
  [SpeedUnit.Knot]: 1,
  [SpeedUnit.MetersPerSecond]: KNOTS_PER_METER_PER_SECOND,
  [SpeedUnit.KilometersPerHour]: 1000 / METERS_PER_NM,
};

export interface Observation {
  station: string;
  observedAt: number;
  /** Null when the report has no temperature or no wind, as in a TAF. */
  weather: Weather | null;
}

/** Reads every METAR in pasted text, and ignores the text around them. */
export function parseObservations(text: string, nowMs: number): Observation[] {
  return text
    .toUpperCase()
    .replace(/[^A-Z\d/+-]+/g, ' ')
    .replaceAll(' COR ', ' ')
    .split(REPORT_SEPARATOR_PATTERN)
    .flatMap(reportText => parseObservation(reportText, nowMs) ?? []);
}

function parseObservation(text: string, nowMs: number): Observation | null {
  const header = HEADER_PATTERN.exec(text);
  if (header === null) {
    return null;
  }
  const [day, hour, minute] = header.slice(1).map(Number);
  if (day < 1 || day > 31) {
    return null;
  }
  return {
    station: text.split(' ')[0],
    observedAt: resolveObservationTime(day, hour, minute, nowMs),
    weather: parseWeather(text),
  };
}

/** A METAR names no month, so this is the latest such time that is not in the future. */
function resolveObservationTime(
  day: number,
  hour: number,
  minute: number,
  nowMs: number,
): number {
  const latestTimeMs = nowMs + MAX_FUTURE_OFFSET_MS;
  let timeMs = new Date(latestTimeMs).setUTCHours(hour, minute, 0, 0);
  while (timeMs > latestTimeMs || new Date(timeMs).getUTCDate() !== day) {
    timeMs -= DAY_MS;
  }
  return timeMs;
}

function parseWeather(text: string): Weather | null {
  // The parser lets any later text replace the observed groups, drops a
  // temperature without a dew point, and reads KMH as knots.
  const observedText = text
    .replace(TRAILING_TEXT_PATTERN, '')
    .replace(TEMPERATURE_TO_END_PATTERN, ' $1/$1')
    .replace(/(\d)KMH/, '$1KM/H');
  try {
    const metar = parseMetar(observedText);
    const {temperature, wind} = metar;
    if (temperature === undefined || wind === undefined) {
      return null;
    }
    return {
      tempC: temperature,
      sky: classifySky(metar),
      windDirDeg: wind.degrees ?? null,
      windKt: Math.round(wind.speed * KNOTS_PER_UNIT[wind.unit]),
    };
  } catch {
    return null;
  }
}
