import Clock from 'lucide-react-native/icons/clock';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {SECOND_MS} from '@/constants/time';
import {getDisplayCity} from '@/features/airports/getDisplayCity';
import {useCurrentTimeMs} from '@/hooks/useCurrentTimeMs';
import {useWeatherReport} from '@/hooks/useWeatherReport';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatDistance} from '@/utils/formatQuantity';
import {formatLocalTime} from '@/utils/formatTime';
import {calculateDistanceNm} from '@/utils/geo';

import {Readout} from '../display/Readout';
import {WeatherReadouts} from './WeatherReadouts';
import type {WelcomePlan} from './WelcomePlan';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

export function DestinationPanel({plan}: {plan: WelcomePlan}) {
  const {origin, destination, units} = plan;
  const {t} = useTranslation();
  const {isLarge, isWide} = useWindowLayout();
  const nowMs = useCurrentTimeMs(CLOCK_INTERVAL_MS);
  const weather = useWeatherReport(destination, nowMs);
  const localTime = formatLocalTime(nowMs, destination.timeZone);
  const distanceNm = calculateDistanceNm(origin, destination);
  const readoutClassName = isWide ? undefined : 'min-w-[46%]';

  return (
    <View
      className={twJoin(
        'flex-row rounded-3xl border border-white/10 bg-display-background/90',
        isLarge ? 'px-8 py-6' : 'p-4',
        isWide ? 'justify-between gap-6' : 'flex-wrap gap-4',
      )}>
      <Readout
        icon={Clock}
        label={t('cabin.welcome.localTime', {
          city: getDisplayCity(destination),
        })}
        quantity={{value: localTime, unit: ''}}
        className={twJoin('shrink', readoutClassName)}
      />
      <WeatherReadouts
        weather={weather}
        units={units}
        readoutClassName={readoutClassName}
      />
      <Readout
        icon={Route}
        label={t('cabin.welcome.distance')}
        quantity={formatDistance(distanceNm, units.distanceUnit)}
        className={readoutClassName}
      />
    </View>
  );
}
