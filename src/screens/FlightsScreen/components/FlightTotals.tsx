import {sum} from 'd3-array';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FigureRow} from '@/components/flights/FigureRow';
import {formatSummary} from '@/features/flight/formatMetrics';
import {useSettings} from '@/hooks/useSettings';
import type {PastFlight} from '@/models/Flight';
import {formatNumber} from '@/utils/formatQuantity';

export function FlightTotals({flights}: {flights: PastFlight[]}) {
  const {t} = useTranslation();
  const {units} = useSettings().settings;
  const {duration, distance} = formatSummary(
    {
      durationMs: sum(flights, flight => flight.durationMs),
      flownDistanceNm: sum(flights, flight => flight.flownDistanceNm),
      peakAltFt: null,
    },
    units,
  );
  const flightCount = {value: formatNumber(flights.length), unit: ''};

  return (
    <View className="px-5 pt-2">
      <FigureRow
        figures={[
          {label: t('flights.totals.count'), quantity: flightCount},
          {label: t('flights.totals.duration'), quantity: duration},
          {label: t('flights.totals.distance'), quantity: distance},
        ]}
      />
    </View>
  );
}
