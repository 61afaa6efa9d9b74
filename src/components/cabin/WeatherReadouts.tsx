import CloudOff from 'lucide-react-native/icons/cloud-off';
import Wind from 'lucide-react-native/icons/wind';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {colors} from '@/constants/colors';
import {describeSky, describeWind} from '@/features/weather/describeWeather';
import type {useWeatherReport} from '@/hooks/useWeatherReport';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {Airport} from '@/models/Airport';
import type {Units} from '@/models/Units';

import {DisplayText} from '../display/DisplayText';
import {Readout, type ReadoutSize} from '../display/Readout';
import {getSkyIcon} from './getSkyIcon';

interface Props {
  airport: Airport;
  weather: ReturnType<typeof useWeatherReport>;
  units: Units;
  size: ReadoutSize | undefined;
}

export function WeatherReadouts({airport, weather, units, size}: Props) {
  const {t} = useTranslation();
  const {isLarge} = useWindowLayout();
  const {report, nowMs} = weather;

  if (!report) {
    return (
      <View
        className={twJoin(
          'shrink grow items-center justify-center gap-3',
          isLarge && 'flex-row',
        )}>
        <CloudOff size={28} color={colors.display.caption} />
        <DisplayText
          className={twJoin(
            'shrink text-display-caption',
            isLarge ? 'text-xl' : 'text-xs',
          )}>
          {t('weather.unavailable')}
        </DisplayText>
      </View>
    );
  }

  const {sky, ...skyReading} = describeSky(report, units);
  return (
    <>
      <Readout
        {...skyReading}
        icon={getSkyIcon(sky, airport, nowMs)}
        size={size}
      />
      <Readout {...describeWind(report, units)} icon={Wind} size={size} />
    </>
  );
}
