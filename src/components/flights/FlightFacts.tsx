import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {
  formatFlightDate,
  getFlightOutcome,
} from '@/features/flight/describePastFlight';
import {formatSummary} from '@/features/flight/formatMetrics';
import {useSettings} from '@/hooks/useSettings';
import type {PastFlight} from '@/models/Flight';

import {AirportTimeRow} from './AirportTimeRow';
import {FigureRow} from './FigureRow';
import {RouteHeading} from './RouteHeading';

const FIGURE_NAMES = ['duration', 'distance', 'peakAltitude'] as const;

export function FlightFacts({flight}: {flight: PastFlight}) {
  const {t} = useTranslation();
  const summary = formatSummary(flight, useSettings().settings.units);
  const outcome = getFlightOutcome(flight);

  return (
    <View className="gap-2">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text className="text-sm text-gray-600">
            {formatFlightDate(flight, 'ddd D MMMM YYYY')}
          </Text>
          <Badge
            label={t(`flights.outcome.${outcome}`)}
            tone={outcome === 'arrived' ? 'success' : 'neutral'}
          />
        </View>
        <RouteHeading plan={flight} />
      </View>
      {outcome === 'not_flown' ? (
        <Notice tone="info" message={t('flights.notFlownMessage')} />
      ) : (
        <FigureRow
          figures={FIGURE_NAMES.map(name => ({
            label: t(`flight.summary.${name}`),
            quantity: summary[name],
          }))}
        />
      )}
      <View>
        <AirportTimeRow
          icon={PlaneTakeoff}
          airport={flight.origin}
          timeLabel={t('flights.tookOff')}
          timeMs={flight.takeoffAt}
        />
        <AirportTimeRow
          icon={PlaneLanding}
          airport={flight.destination}
          timeLabel={t('flights.landed')}
          timeMs={flight.arrivedAt}
        />
      </View>
    </View>
  );
}
