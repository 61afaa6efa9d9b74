import Clock from 'lucide-react-native/icons/clock';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {twJoin} from 'tailwind-merge';

import {getDisplayCity} from '@/features/airports/getDisplayCity';
import {useLocalTime} from '@/hooks/useLocalTime';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatDistance} from '@/utils/formatQuantity';
import {calculateDistanceNm} from '@/utils/geo';

import {DisplayPanel} from '../display/DisplayPanel';
import {Readout} from '../display/Readout';
import {WeatherReadouts} from './WeatherReadouts';
import type {WelcomePlan} from './WelcomePlan';

export function DestinationPanel({plan}: {plan: WelcomePlan}) {
  const {origin, destination, units} = plan;
  const {t} = useTranslation();
  const {isLandscape, isLarge, isWide} = useWindowLayout();
  const isSingleRow = isWide && isLandscape;
  const localTime = useLocalTime(destination.timeZone);
  const distanceNm = calculateDistanceNm(origin, destination);
  const readoutClassName = isSingleRow ? undefined : 'min-w-[46%]';

  return (
    <DisplayPanel
      className={twJoin(
        'flex-row',
        isLarge ? 'px-8 py-6' : 'p-4',
        isSingleRow ? 'justify-between gap-6' : 'flex-wrap gap-4',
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
        airport={destination}
        units={units}
        readoutClassName={readoutClassName}
      />
      <Readout
        icon={Route}
        label={t('cabin.welcome.distance')}
        quantity={formatDistance(distanceNm, units.distanceUnit)}
        className={readoutClassName}
      />
    </DisplayPanel>
  );
}
