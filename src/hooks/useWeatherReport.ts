import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {refreshWeatherAtom, weatherReportsAtom} from '@/atoms/weather';
import {MINUTE_MS} from '@/constants/time';
import {isReportCurrent} from '@/features/weather/reportAge';
import type {Airport} from '@/models/Airport';
import type {WeatherReport} from '@/models/WeatherReport';
import {useServices} from '@/services/ServicesContext';

const RETRY_INTERVAL_MS = MINUTE_MS;

/** Returns the cached report that is current at `nowMs`, and asks the source while there is none. */
export function useWeatherReport(
  airport: Airport,
  nowMs: number,
): WeatherReport | undefined {
  const {clock} = useServices();
  const refreshWeather = useSetAtom(refreshWeatherAtom);
  const report = useAtomValue(weatherReportsAtom).find(
    ({airportId, fetchedAt}) =>
      airportId === airport.id && isReportCurrent(fetchedAt, nowMs),
  );

  useEffect(() => {
    if (report) {
      return undefined;
    }
    refreshWeather(airport);
    return clock.startInterval(
      () => refreshWeather(airport),
      RETRY_INTERVAL_MS,
    );
  }, [airport, clock, refreshWeather, report]);

  return report;
}
