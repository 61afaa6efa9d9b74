import type {LucideIcon} from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Cloudy from 'lucide-react-native/icons/cloudy';
import Haze from 'lucide-react-native/icons/haze';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {colors} from '@/constants/colors';
import {describeSky, describeWind} from '@/features/weather/describeWeather';
import type {Sky} from '@/features/weather/sky';
import {useWeatherReport} from '@/hooks/useWeatherReport';
import type {Airport} from '@/models/Airport';
import type {Units} from '@/models/Units';

import {DisplayText} from '../display/DisplayText';
import {Readout} from '../display/Readout';

const SKY_ICONS: Record<Sky, LucideIcon> = {
  thunderstorm: CloudLightning,
  hail: CloudHail,
  snow: CloudSnow,
  rain: CloudRain,
  drizzle: CloudDrizzle,
  fog: CloudFog,
  dust: Haze,
  overcast: Cloudy,
  mostly_cloudy: Cloud,
  mist: CloudFog,
  haze: Haze,
  partly_cloudy: CloudSun,
  mostly_clear: Sun,
  clear: Sun,
  unknown: Thermometer,
};

interface Props {
  airport: Airport;
  units: Units;
  readoutClassName?: string;
}

export function WeatherReadouts({airport, units, readoutClassName}: Props) {
  const {t} = useTranslation();
  const weather = useWeatherReport(airport);

  if (!weather) {
    return (
      <View className="flex-row items-center gap-3">
        <CloudOff size={28} color={colors.display.caption} />
        <DisplayText className="text-xl text-display-caption">
          {t('weather.unavailable')}
        </DisplayText>
      </View>
    );
  }

  const {sky, ...skyReading} = describeSky(weather, units);
  return (
    <>
      <Readout
        {...skyReading}
        icon={SKY_ICONS[sky]}
        className={readoutClassName}
      />
      <Readout
        {...describeWind(weather, units)}
        icon={Wind}
        className={readoutClassName}
      />
    </>
  );
}
