import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {isLongRoute} from '@/components/flights/isLongRoute';
import {RouteLabel} from '@/components/flights/RouteLabel';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/colors';
import {getRouteNames} from '@/features/airports/getDisplayCity';
import {
  formatFlightDate,
  getFlightOutcome,
} from '@/features/flight/describePastFlight';
import {formatSummary} from '@/features/flight/formatMetrics';
import {useSettings} from '@/hooks/useSettings';
import type {PastFlight} from '@/models/Flight';
import {joinQuantity} from '@/utils/formatQuantity';

const NO_BREAK_SPACE = '\u00a0';

interface Props {
  flight: PastFlight;
  isSelected: boolean;
  onPress: () => void;
}

export function FlightRow({flight, isSelected, onPress}: Props) {
  const {t} = useTranslation();
  const {units} = useSettings().settings;
  const names = getRouteNames(flight);
  const outcome = getFlightOutcome(flight);
  const figures = Object.values(formatSummary(flight, units))
    .map(quantity => joinQuantity(quantity).replace(' ', NO_BREAK_SPACE))
    .join(' · ');
  const caption = {
    arrived: figures,
    ended_early: `${t('flights.outcome.ended_early')}\n${figures}`,
    not_flown: t('flights.outcome.not_flown'),
  }[outcome];
  const label = [
    t('flights.spokenRoute', names),
    formatFlightDate(flight, 'D MMMM YYYY'),
    caption,
  ].join(', ');

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={twJoin(
        'mx-3 flex-row items-center gap-3 rounded-xl p-2',
        isSelected ? 'bg-primary-tint' : 'bg-white',
      )}>
      <View
        className={twJoin(
          'min-w-12 items-center rounded-lg px-1.5 py-1',
          isSelected ? 'bg-white' : 'bg-primary-tint',
        )}>
        <Text className="font-medium text-2xs text-primary">
          {formatFlightDate(flight, 'ddd')}
        </Text>
        <Text className="font-bold text-lg text-primary-dark">
          {formatFlightDate(flight, 'D')}
        </Text>
      </View>
      <View className="flex-1">
        <RouteLabel
          names={names}
          textClassName={twJoin(
            'font-semibold',
            isLongRoute(flight) && 'text-sm',
          )}
        />
        <Text className="text-xs text-gray-600">{caption}</Text>
      </View>
      <ChevronRight size={18} color={colors.gray[400]} />
    </Touchable>
  );
}
