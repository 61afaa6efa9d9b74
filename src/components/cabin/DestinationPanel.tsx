import Clock from 'lucide-react-native/icons/clock';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {getDisplayCity} from '@/features/airports/getDisplayCity';
import {useLocalTime} from '@/hooks/useLocalTime';
import {useWeatherReport} from '@/hooks/useWeatherReport';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatDistance} from '@/utils/formatQuantity';
import {calculateDistanceNm} from '@/utils/geo';

import {DisplayPanel} from '../display/DisplayPanel';
import {Readout} from '../display/Readout';
import {WeatherReadouts} from './WeatherReadouts';
import type {WelcomePlan} from './WelcomePlan';

const MAX_CITY_LENGTH_IN_LABEL = 14;

export function DestinationPanel({plan}: {plan: WelcomePlan}) {
  const {origin, destination, units} = plan;
  const {t} = useTranslation();
  const {isLandscape, isLarge, isNarrow, isWide} = useWindowLayout();
  const localTime = useLocalTime(destination.timeZone);
  const weather = useWeatherReport(destination);
  const distanceNm = calculateDistanceNm(origin, destination);
  const size = isNarrow ? 'compact' : undefined;
  const city = getDisplayCity(destination);
  const labelLength =
    isWide && city.length <= MAX_CITY_LENGTH_IN_LABEL ? 'long' : 'short';
  const isSingleRow = isWide && (isLandscape || !weather.report);
  const groupClasses = isSingleRow
    ? 'grow flex-row justify-around gap-6'
    : 'gap-4';

  return (
    <DisplayPanel
      className={twJoin(
        'flex-row justify-around',
        isLarge ? 'gap-6 px-8 py-6' : 'gap-2 p-3.5',
      )}>
      <View className={twJoin(groupClasses, weather.report && 'shrink')}>
        <Readout
          icon={Clock}
          label={t(`cabin.welcome.localTime.${labelLength}`, {city})}
          quantity={{value: localTime, unit: ''}}
          size={size}
          className="shrink"
        />
        <Readout
          icon={Route}
          label={t(`cabin.welcome.distance.${labelLength}`)}
          quantity={formatDistance(distanceNm, units.distanceUnit)}
          size={size}
        />
      </View>
      <View className={twJoin(groupClasses, !weather.report && 'shrink')}>
        <WeatherReadouts
          airport={destination}
          weather={weather}
          units={units}
          size={size}
        />
      </View>
    </DisplayPanel>
  );
}
