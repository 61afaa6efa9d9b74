import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {getRouteNames} from '@/features/airports/getDisplayCity';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {FlightPlan} from '@/models/Flight';

import {isLongRoute} from './isLongRoute';
import {RouteLabel} from './RouteLabel';

const SIZE_CLASSES = {
  short: {phone: 'text-xl', tablet: 'text-2xl'},
  long: {phone: 'text-base', tablet: 'text-lg'},
};

export function RouteHeading({plan}: {plan: FlightPlan}) {
  const {t} = useTranslation();
  const {isLarge} = useWindowLayout();
  const names = getRouteNames(plan);
  const {phone, tablet} = SIZE_CLASSES[isLongRoute(plan) ? 'long' : 'short'];

  return (
    <View
      accessible
      role="heading"
      aria-label={t('flights.spokenRoute', names)}>
      <RouteLabel
        names={names}
        textClassName={twJoin('font-bold', isLarge ? tablet : phone)}
      />
    </View>
  );
}
