import {SECOND_MS} from '@/constants/time';
import type {Position} from '@/models/Position';
import type {Weather} from '@/models/WeatherReport';
import type {Services} from '@/services/Services';

const WEATHER_TIMEOUT_MS = 10 * SECOND_MS;

/** Resolves to null when the source has no report, fails or times out. */
export function fetchWeather(
  {weatherSource, clock}: Pick<Services, 'weatherSource' | 'clock'>,
  {lat, lon}: Position,
): Promise<Weather | null> {
  return new Promise(resolve => {
    const cancelTimeout = clock.startTimeout(
      () => resolve(null),
      WEATHER_TIMEOUT_MS,
    );
    weatherSource
      .getReport(lat, lon)
      .then(resolve, () => resolve(null))
      .finally(cancelTimeout);
  });
}
