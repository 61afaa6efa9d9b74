import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {DisplayText} from '@/components/display/DisplayText';
import {getDisplayCity} from '@/features/airports/getDisplayCity';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {Flight} from '@/models/Flight';
import {formatLocalTime} from '@/utils/formatTime';

import {useDestinationTime} from '../useDestinationTime';

/** Both cities, with the take-off and arrival times. */
export const RouteEndpoints = memo(function RouteEndpoints({
  flight,
}: {
  flight: Flight;
}) {
  const {t} = useTranslation();
  const {isLarge} = useWindowLayout();
  const {origin, destination, takeoffAt} = flight;
  const {kind, time} = useDestinationTime(destination.timeZone);
  const length = isLarge ? 'long' : 'short';

  const originCaption =
    takeoffAt === null
      ? origin.ident
      : t(`display.takeoffTime.${length}`, {
          time: formatLocalTime(takeoffAt, origin.timeZone),
        });
  const cityClasses = twJoin(
    'shrink font-semibold',
    isLarge ? 'text-2xl' : 'text-base leading-5',
  );
  const captionClasses = twJoin(
    'font-medium text-display-caption',
    isLarge ? 'text-base' : 'text-2xs',
  );

  return (
    <View>
      <View className="flex-row justify-between gap-4">
        <DisplayText numberOfLines={1} className={cityClasses}>
          {getDisplayCity(origin)}
        </DisplayText>
        <DisplayText numberOfLines={1} className={cityClasses}>
          {getDisplayCity(destination)}
        </DisplayText>
      </View>
      <View className="flex-row justify-between">
        <DisplayText className={captionClasses}>{originCaption}</DisplayText>
        <DisplayText className={captionClasses}>
          {t(`display.destinationTime.${length}.${kind}`, {time})}
        </DisplayText>
      </View>
    </View>
  );
});
