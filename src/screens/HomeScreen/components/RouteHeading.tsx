import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {Text} from '@/components/Text';
import {colors} from '@/constants/colors';
import {getRouteNames} from '@/features/airports/getDisplayCity';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {FlightPlan} from '@/models/Flight';

export function RouteHeading({plan}: {plan: FlightPlan}) {
  const {t} = useTranslation();
  const {isLarge} = useWindowLayout();
  const {origin, destination} = getRouteNames(plan);
  const cityClasses = twJoin(
    'shrink font-bold',
    isLarge ? 'text-2xl' : 'text-xl',
  );

  return (
    <View
      accessible
      role="heading"
      aria-label={t('home.route', {origin, destination})}
      className="flex-row flex-wrap items-center gap-x-2">
      <Text numberOfLines={2} className={cityClasses}>
        {origin}
      </Text>
      <View className="shrink flex-row items-center gap-2">
        <ArrowRight size={18} color={colors.gray[500]} />
        <Text numberOfLines={2} className={cityClasses}>
          {destination}
        </Text>
      </View>
    </View>
  );
}
