import {useTranslation} from 'react-i18next';
import {twJoin} from 'tailwind-merge';

import {Text} from '@/components/Text';
import {getRouteNames} from '@/features/airports/getDisplayCity';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {FlightPlan} from '@/models/Flight';

/** The combined length of the two names. */
const MAX_FULL_SIZE_LENGTH = 24;

export function RouteHeading({plan}: {plan: FlightPlan}) {
  const {t} = useTranslation();
  const {isLarge} = useWindowLayout();
  const names = getRouteNames(plan);
  const isFullSize =
    names.origin.length + names.destination.length <= MAX_FULL_SIZE_LENGTH;
  const fullSizeClass = isLarge ? 'text-2xl' : 'text-xl';
  const reducedSizeClass = isLarge ? 'text-lg' : 'text-base';

  return (
    <Text
      role="heading"
      aria-label={t('flights.spokenRoute', names)}
      className={twJoin(
        'font-bold',
        isFullSize ? fullSizeClass : reducedSizeClass,
      )}>
      {t('flights.route', names)}
    </Text>
  );
}
