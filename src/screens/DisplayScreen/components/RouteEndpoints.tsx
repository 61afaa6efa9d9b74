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

/** Two names with more than `maxNamesLength` characters in total get the `longName` size. */
const LARGE_FORMAT = {
  maxNamesLength: 50,
  name: 'text-2xl',
  longName: 'text-xl',
  caption: 'text-base',
};
const SMALL_FORMAT = {
  maxNamesLength: 24,
  name: 'text-[16px] leading-5',
  longName: 'text-[13px] leading-4',
  caption: 'text-2xs',
};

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
  const format = isLarge ? LARGE_FORMAT : SMALL_FORMAT;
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
    names.origin.length + names.destination.length > format.maxNamesLength;
  // The longer name wraps first.
  const getNameClasses = (name: string) =>
    twJoin(
      'font-semibold',
      hasLongNames ? format.longName : format.name,
      name.length === maxNameLength ? 'shrink' : 'max-w-[48%] shrink-0',
    );
  const captionClasses = twJoin(
    'font-medium text-display-caption',
    format.caption,
  );

  return (
    <View>
      <View className="flex-row items-end justify-between gap-3">
        <DisplayText className={getNameClasses(names.origin)}>
          {names.origin}
        </DisplayText>
        <DisplayText
          className={twJoin('text-right', getNameClasses(names.destination))}>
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
