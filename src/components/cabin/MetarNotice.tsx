import {useTranslation} from 'react-i18next';

import {HOUR_MS} from '@/constants/time';
import {describeSky, describeWind} from '@/features/weather/describeWeather';
import {MAX_REPORT_AGE_HOURS} from '@/features/weather/reportAge';
import type {Units} from '@/models/Units';
import type {WeatherReport} from '@/models/WeatherReport';
import {joinQuantity} from '@/utils/formatQuantity';
import {formatLocalTime} from '@/utils/formatTime';

import {Notice} from '../Notice';

interface Props {
  report: WeatherReport;
  units: Units;
}

/** Shows what was read from a METAR, and how long it stays valid. */
export function MetarNotice({report, units}: Props) {
  const {t} = useTranslation();
  const readings = [describeSky(report, units), describeWind(report, units)];
  const expiresAt = report.fetchedAt + MAX_REPORT_AGE_HOURS * HOUR_MS;
  return (
    <Notice
      tone="success"
      title={readings
        .map(({label, quantity}) =>
          t('weather.metar.reading', {label, value: joinQuantity(quantity)}),
        )
        .join('\n')}
      message={t('weather.metar.validity', {
        observedTime: formatLocalTime(report.fetchedAt, 'UTC'),
        expiryTime: formatLocalTime(expiresAt, 'UTC'),
      })}
    />
  );
}
