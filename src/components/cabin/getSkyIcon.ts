import type {LucideIcon} from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Cloudy from 'lucide-react-native/icons/cloudy';
import Haze from 'lucide-react-native/icons/haze';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';

import {isNight} from '@/features/weather/isNight';
import type {Sky} from '@/features/weather/sky';
import type {Position} from '@/models/Position';

const SKY_ICONS: Record<Sky, {day: LucideIcon; night?: LucideIcon}> = {
  thunderstorm: {day: CloudLightning},
  hail: {day: CloudHail},
  sleet: {day: CloudHail},
  snow: {day: CloudSnow},
  rain: {day: CloudRain},
  drizzle: {day: CloudDrizzle},
  fog: {day: CloudFog},
  dust: {day: Haze},
  overcast: {day: Cloudy},
  mostly_cloudy: {day: Cloud},
  mist: {day: CloudFog},
  haze: {day: Haze},
  partly_cloudy: {day: CloudSun, night: CloudMoon},
  mostly_clear: {day: Sun, night: Moon},
  clear: {day: Sun, night: Moon},
  unknown: {day: Thermometer},
};

export function getSkyIcon(
  sky: Sky,
  position: Position,
  timeMs: number,
): LucideIcon {
  const {day, night = day} = SKY_ICONS[sky];
  return isNight(position, timeMs) ? night : day;
}
