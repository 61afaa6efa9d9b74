import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {colors} from '@/constants/colors';
import {AircraftBackdrop} from '@/features/map/components/AircraftBackdrop';
import {AircraftBody} from '@/features/map/components/AircraftBody';
import {AircraftIcon} from '@/features/map/components/AircraftIcon';
import {getRectStyle} from '@/features/map/components/getRectStyle';
import type {MapAircraft} from '@/features/map/flightMapProps';
import {createCenteredRect, type Point} from '@/features/map/geometry';
import {updateHeadingDeg} from '@/features/map/updateHeadingDeg';
import type {Projection} from '@/features/map/viewport/projection';
import type {Position} from '@/models/Position';

import {useIncrementalValue} from './useIncrementalValue';

const TURN_DURATION_MS = 600;
const SHADOW_OPACITY = 0.3;
/** As a share of the icon's size. The relief is lit from the north-west too. */
const SHADOW_OFFSET = {x: 0.05, y: 0.09};

interface Props {
  aircraft: MapAircraft;
  destination: Position;
  projection: Projection;
  /** In the parent's coordinates. */
  point: Point;
  size: number;
}

export function AircraftMarker({
  aircraft,
  destination,
  projection,
  point,
  size,
}: Props) {
  const headingDeg = useIncrementalValue<number>(previous =>
    updateHeadingDeg(previous, aircraft, destination, projection),
  );
  const rotationDeg = useSharedValue(headingDeg);
  useEffect(() => {
    rotationDeg.set(withTiming(headingDeg, {duration: TURN_DURATION_MS}));
  }, [headingDeg, rotationDeg]);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${rotationDeg.get()}deg`}],
  }));

  const box = createCenteredRect({x: 0, y: 0}, size);
  const shadowBox = {
    ...box,
    x: size * SHADOW_OFFSET.x,
    y: size * SHADOW_OFFSET.y,
  };
  return (
    <View
      style={[
        getRectStyle(box),
        {transform: [{translateX: point.x}, {translateY: point.y}]},
      ]}>
      <AircraftBackdrop size={size} />
      <Animated.View
        style={[
          getRectStyle(shadowBox),
          {opacity: SHADOW_OPACITY},
          rotationStyle,
        ]}>
        <AircraftIcon type={aircraft.type} size={size} color={colors.black} />
      </Animated.View>
      <Animated.View style={rotationStyle}>
        <AircraftBody
          type={aircraft.type}
          size={size}
          isStale={aircraft.isStale}
        />
      </Animated.View>
    </View>
  );
}
