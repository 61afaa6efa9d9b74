import {i18n} from '@/i18n';
import type {Units} from '@/models/Units';
import type {Weather} from '@/models/WeatherReport';
import {
  formatSpeed,
  formatTemperature,
  getCompassPoint,
} from '@/utils/formatQuantity';

import {skySchema} from './sky';

export function describeSky({sky: skyText, tempC}: Weather, units: Units) {
  const sky = skySchema.parse(skyText);
  return {
    sky,
    label: i18n.t(`weather.sky.${sky}`),
    quantity: formatTemperature(tempC, units.tempUnit),
  };
}

export function describeWind({windDirDeg, windKt}: Weather, units: Units) {
  if (windKt === 0) {
    return {
      label: i18n.t('weather.wind.label'),
      quantity: {value: i18n.t('weather.wind.calm'), unit: ''},
    };
  }
  const direction =
    windDirDeg === null ? 'variable' : getCompassPoint(windDirDeg);
  return {
    label: i18n.t(`weather.wind.${direction}`),
    quantity: formatSpeed(windKt, units.speedUnit),
  };
}
