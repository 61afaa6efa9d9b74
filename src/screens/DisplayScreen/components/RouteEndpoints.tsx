import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {DisplayText} from '@/components/display/DisplayText';
import {getRouteNames} from '@/features/airports/getDisplayCity';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {Flight} from '@/models/Flight';
import {formatLocalTime} from '@/utils/formatTime';

import {useDestinationTime} from '../useDestinationTime';

/** On a phone, two names with more characters than this in total get a smaller font. */
const MAX_FULL_SIZE_NAMES_LENGTH = 24;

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
  const captionLength = isLarge ? 'long' : 'short';

  const originCaption =
    takeoffAt === null
      ? origin.ident
      : t(`display.takeoffTime.${captionLength}`, {
          time: formatLocalTime(takeoffAt, origin.timeZone),
        });
  const names = getRouteNames(flight);
  const maxNameLength = Math.max(names.origin.length, names.destination.length);
  const hasLongNames =
    names.origin.length + names.destination.length > MAX_FULL_SIZE_NAMES_LENGTH;
  const phoneSizeClasses = hasLongNames
    ? 'text-[13px] leading-5'
    : 'text-[16px] leading-5';
  // The longer name is truncated first.
  const getNameClasses = (name: string) =>
    twJoin(
      'font-semibold',
      isLarge ? 'text-2xl' : phoneSizeClasses,
      name.length === maxNameLength ? 'shrink' : 'max-w-[48%] shrink-0',
    );
  const captionClasses = twJoin(
    'font-medium text-display-caption',
    isLarge ? 'text-base' : 'text-2xs',
  );

  return (
    <View>
      <View className="flex-row justify-between gap-4">
        <DisplayText numberOfLines={1} className={getNameClasses(names.origin)}>
          {names.origin}
        </DisplayText>
        <DisplayText
          numberOfLines={1}
          className={getNameClasses(names.destination)}>
          {names.destination}
        </DisplayText>
      </View>
      <View className="flex-row justify-between">
        <DisplayText className={captionClasses}>{originCaption}</DisplayText>
        <DisplayText className={captionClasses}>
          {t(`display.destinationTime.${captionLength}.${kind}`, {time})}
        </DisplayText>
      </View>
    </View>
  );
});
