import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {RouteHeading} from '@/components/flights/RouteHeading';
import {getRouteNames} from '@/features/airports/getDisplayCity';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {FlightPlan} from '@/models/Flight';

/** On a phone, a longer name needs the width that `action` takes. */
const MAX_INLINE_NAME_LENGTH = 10;

interface Props {
  plan: FlightPlan;
  caption: ReactNode;
  action: ReactNode;
}

export function FlightHeader({plan, caption, action}: Props) {
  const {fontScale} = useWindowDimensions();
  const {isLarge} = useWindowLayout();
  const isInline =
    isLarge ||
    Object.values(getRouteNames(plan)).every(
      name => name.length * fontScale <= MAX_INLINE_NAME_LENGTH,
    );

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {caption}
          {isInline && <RouteHeading plan={plan} />}
        </View>
        {action}
      </View>
      {!isInline && <RouteHeading plan={plan} />}
    </View>
  );
}
