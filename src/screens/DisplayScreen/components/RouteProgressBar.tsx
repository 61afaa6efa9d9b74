import {atom, useAtomValue} from 'jotai';
import {memo} from 'react';
import {View} from 'react-native';

import {flightMetricsAtom} from '@/atoms/flightDisplay';
import {colors} from '@/constants/colors';
import {AircraftIcon} from '@/features/map/components/AircraftIcon';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {AircraftType} from '@/models/Flight';

/** A tenth of a percent is less than one point of the track. */
const progressPercentAtom = atom(
  get => Math.round(get(flightMetricsAtom).progress * 1000) / 10,
);

export const RouteProgressBar = memo(function RouteProgressBar({
  aircraftType,
}: {
  aircraftType: AircraftType;
}) {
  const progressPercent = useAtomValue(progressPercentAtom);
  const {isLarge} = useWindowLayout();
  return (
    <View className="flex-row items-center">
      <View
        className="h-[3px] rounded-full bg-display-highlight"
        style={{flexGrow: progressPercent}}
      />
      <View style={{transform: [{rotate: '90deg'}]}}>
        <AircraftIcon
          type={aircraftType}
          size={isLarge ? 32 : 22}
          color={colors.white}
        />
      </View>
      <View
        className="h-[3px] rounded-full bg-display-line"
        style={{flexGrow: 100 - progressPercent}}
      />
    </View>
  );
});
