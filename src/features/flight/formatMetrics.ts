import {i18n} from '@/i18n';
import type {FlightSummary} from '@/models/Flight';
import type {Units} from '@/models/Units';
import {
  formatAltitude,
  formatDistance,
  formatNumber,
  formatSpeed,
  formatTemperature,
  getCompassPoint,
  UNKNOWN_VALUE_TEXT,
  type Quantity,
} from '@/utils/formatQuantity';
import {formatDuration} from '@/utils/formatTime';

import type {FlightMetrics} from './calculateMetrics';

function markAsEstimate({value, unit}: Quantity): Quantity {
  return {value, unit: i18n.t('flight.estimatedUnit', {unit})};
}

function formatTrack(trackDeg: number | null): Quantity {
  if (trackDeg === null) {
    return {value: UNKNOWN_VALUE_TEXT, unit: ''};
  }
  const digits = String(Math.round(trackDeg) % 360).padStart(3, '0');
  return {
    value: `${digits}°`,
    unit: i18n.t(`flight.compassPoint.${getCompassPoint(trackDeg)}`),
  };
}

function formatPressurisation(
  {pressurisation, cabinAltitudeFt}: FlightMetrics,
  {altUnit}: Units,
): Quantity {
  return pressurisation === 'pressurised'
    ? markAsEstimate(formatAltitude(cabinAltitudeFt, altUnit))
    : {value: i18n.t(`flight.pressurisation.${pressurisation}`), unit: ''};
}

/** The eight values of Flight Info. */
export function formatMetrics(metrics: FlightMetrics, units: Units) {
  const temperatureDigitCount = units.tempUnit === 'c' ? 1 : 0;
  return {
    distance: formatDistance(metrics.distanceNm, units.distanceUnit),
    timeLeft: {value: formatDuration(metrics.timeLeftMs), unit: ''},
    speed: formatSpeed(metrics.speedKt, units.speedUnit),
    altitude: formatAltitude(metrics.altitudeFt, units.altUnit),
    temperature: markAsEstimate(
      formatTemperature(
        metrics.temperatureC,
        units.tempUnit,
        temperatureDigitCount,
      ),
    ),
    track: formatTrack(metrics.trackDeg),
    pressurisation: formatPressurisation(metrics, units),
    accuracy: {
      value: formatNumber(metrics.accuracyM),
      unit: i18n.t('units.symbol.m'),
    },
  } satisfies Record<string, Quantity>;
}

export function formatSummary(summary: FlightSummary, units: Units) {
  return {
    duration: {value: formatDuration(summary.durationMs), unit: ''},
    distance: formatDistance(summary.flownDistanceNm, units.distanceUnit),
    peakAltitude: formatAltitude(summary.peakAltFt, units.altUnit),
  } satisfies Record<string, Quantity>;
}
