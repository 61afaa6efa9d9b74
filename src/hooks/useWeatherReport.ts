import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {refreshWeatherAtom, weatherReportsAtom} from '@/atoms/weather';
import {MINUTE_MS} from '@/constants/time';
import {isReportCurrent} from '@/features/weather/reportAge';
import type {Airport} from '@/models/Airport';

import {useCurrentTimeMs} from './useCurrentTimeMs';

const CHECK_INTERVAL_MS = MINUTE_MS;

/** Returns the cached report that is current at `nowMs`. While there is none, it asks the source at every check. */
export function useWeatherReport(airport: Airport) {
  const nowMs = useCurrentTimeMs(CHECK_INTERVAL_MS);
  const refreshWeather = useSetAtom(refreshWeatherAtom);
  const report = useAtomValue(weatherReportsAtom).find(
    ({airportId, fetchedAt}) =>
      airportId === airport.id && isReportCurrent(fetchedAt, nowMs),
  );

  useEffect(() => {
    if (!report) {
      refreshWeather(airport);
    }
  }, [airport, nowMs, refreshWeather, report]);

  return {report, nowMs};
}
