import {greatest} from 'd3-array';

import type {Airport} from '@/models/Airport';
import type {WeatherReport} from '@/models/WeatherReport';

import {parseObservations} from './parseObservations';
import {isReportCurrent} from './reportAge';

const MAX_METAR_TEXT_LENGTH = 5000;

export type MetarResult =
  | {status: 'valid'; report: WeatherReport}
  | {status: 'too_long' | 'unreadable' | 'incomplete'}
  | {status: 'other_station'; station: string}
  | {status: 'expired'; observedAt: number};

/** Reads the newest METAR for `airport` in pasted text. The report ages from its observation time. */
export function readMetar(
  text: string,
  airport: Airport,
  nowMs: number,
): MetarResult {
  if (text.length > MAX_METAR_TEXT_LENGTH) {
    return {status: 'too_long'};
  }
  const observations = parseObservations(text, nowMs);
  if (observations.length === 0) {
    return {status: 'unreadable'};
  }
  // A US airfield with a three-character ident reports under that ident after a K.
  const airportObservations = observations.filter(
    ({station}) => station === airport.ident || station === `K${airport.ident}`,
  );
  if (airportObservations.length === 0) {
    return {status: 'other_station', station: observations[0].station};
  }
  const reports = airportObservations.flatMap(({weather, observedAt}) =>
    weather ? {...weather, airportId: airport.id, fetchedAt: observedAt} : [],
  );
  const report = greatest(reports, ({fetchedAt}) => fetchedAt);
  if (report === undefined) {
    return {status: 'incomplete'};
  }
  return isReportCurrent(report.fetchedAt, nowMs)
    ? {status: 'valid', report}
    : {status: 'expired', observedAt: report.fetchedAt};
}
