import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import type {CloseCamera} from '@/features/map/viewport/closeCamera';
import {getFocusPoint} from '@/features/map/viewport/closeViewport';
import type {MapLayout} from '@/features/map/viewport/MapLayout';

import {TrailConnector} from './TrailConnector';
import {useAnimatedPoint} from './useAnimatedPoint';

interface Props {
  camera: CloseCamera;
  layout: MapLayout;
  /** The enlargement about the aircraft. */
  scale: number;
  children: (trailConnector: ReactNode) => ReactNode;
}

/** Slides its children, which are in plane coordinates, under the aircraft. */
export function PanningPlane({camera, layout, scale, children}: Props) {
  const {x, y} = useAnimatedPoint(camera.to.point, layout.pixelRatio);
  const panStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -x.get()}, {translateY: -y.get()}],
  }));
  // React applies this offset, so that it changes in the same frame as the aircraft's.
  const focus = getFocusPoint(layout);
  const transform = [{translateX: focus.x}, {translateY: focus.y}, {scale}];

  return (
    <View
      className="absolute inset-0"
      style={{transform, transformOrigin: 'left top'}}>
      <Animated.View
        testID="panning-plane"
        style={[StyleSheet.absoluteFill, panStyle]}>
        {children(<TrailConnector from={camera.from.point} toX={x} toY={y} />)}
      </Animated.View>
    </View>
  );
}
