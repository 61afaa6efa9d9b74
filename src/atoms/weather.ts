import {atom} from 'jotai';
import {z} from 'zod';

import {fetchWeather} from '@/features/weather/fetchWeather';
import {readMetar} from '@/features/weather/readMetar';
import {isReportCurrent} from '@/features/weather/reportAge';
import type {Airport} from '@/models/Airport';
import {weatherReportSchema, type WeatherReport} from '@/models/WeatherReport';

import {createRecordAtom} from './createRecordAtom';
import {logErrorAtom} from './diagnostics';
import {servicesAtom} from './services';

/** At most one report per airport. Expired reports stay until the next write. */
export const weatherReportsAtom = createRecordAtom(
  'weatherReports',
  z.array(weatherReportSchema),
  [],
);

const saveReportAtom = atom(null, (get, set, report: WeatherReport) => {
  const nowMs = get(servicesAtom).clock.getTimeMs();
  const otherReports = get(weatherReportsAtom).filter(
    ({airportId, fetchedAt}) =>
      airportId !== report.airportId && isReportCurrent(fetchedAt, nowMs),
  );
  set(weatherReportsAtom, [...otherReports, report]);
});

/** Stores nothing unless `text` holds a current METAR for `airport`. */
export const saveMetarAtom = atom(
  null,
  (get, set, text: string, airport: Airport) => {
    const nowMs = get(servicesAtom).clock.getTimeMs();
    const result = readMetar(text, airport, nowMs);
    if (result.status === 'valid') {
      set(saveReportAtom, result.report);
    }
  },
);

export const refreshWeatherAtom = atom(
  null,
  async (get, set, airport: Airport) => {
    const services = get(servicesAtom);
    const weather = await fetchWeather(services, airport);
    if (weather === null) {
      return;
    }
    const fetchedAt = services.clock.getTimeMs();
    try {
      set(saveReportAtom, {...weather, airportId: airport.id, fetchedAt});
    } catch (error) {
      set(logErrorAtom, 'weather.save', error);
    }
  },
);
