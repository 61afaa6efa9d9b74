import {match} from 'ts-pattern';

import {i18n} from '@/i18n';
import type {Airport} from '@/models/Airport';
import {formatLocalTime} from '@/utils/formatTime';

import type {MetarResult} from './readMetar';
import {MAX_REPORT_AGE_HOURS} from './reportAge';

export function describeMetarError(
  result: MetarResult,
  destination: Airport,
): string | undefined {
  return match(result)
    .with({status: 'valid'}, () => undefined)
    .with({status: 'other_station'}, ({station}) =>
      i18n.t('weather.metar.other_station', {
        station,
        destination: destination.ident ?? destination.name,
      }),
    )
    .with({status: 'expired'}, ({observedAt}) =>
      i18n.t('weather.metar.expired', {
        date: formatLocalTime(observedAt, 'UTC', 'D MMMM'),
        time: formatLocalTime(observedAt, 'UTC'),
        hours: MAX_REPORT_AGE_HOURS,
      }),
    )
    .otherwise(({status}) => i18n.t(`weather.metar.${status}`));
}
