import {useTranslation} from 'react-i18next';
import {twJoin} from 'tailwind-merge';

import {Text} from '@/components/Text';
import {getRouteNames} from '@/features/airports/getDisplayCity';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {FlightPlan} from '@/models/Flight';

import {isLongRoute} from './isLongRoute';

const SIZE_CLASSES = {
  route: {phone: 'text-xl', tablet: 'text-2xl'},
  longRoute: {phone: 'text-base', tablet: 'text-lg'},
};

export function RouteHeading({plan}: {plan: FlightPlan}) {
  const {t} = useTranslation();
  const {isLarge} = useWindowLayout();
  const names = getRouteNames(plan);
  const format = isLongRoute(plan) ? 'longRoute' : 'route';

  return (
    <Text
      role="heading"
      aria-label={t('flights.spokenRoute', names)}
      className={twJoin(
        'font-bold',
        SIZE_CLASSES[format][isLarge ? 'tablet' : 'phone'],
      )}>
      {t(`flights.${format}`, names)}
    </Text>
  );
}
