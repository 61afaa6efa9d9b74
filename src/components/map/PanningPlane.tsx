import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import type {CloseCamera} from '@/features/map/viewport/closeCamera';
import {getFocusPoint} from '@/features/map/viewport/closeViewport';
import type {MapLayout} from '@/features/map/viewport/MapLayout';

import {TrailConnector} from './TrailConnector';
import {useAnimatedPoint} from './useAnimatedPoint';

interface Props {
  camera: CloseCamera;
  layout: MapLayout;
  children: (trailConnector: ReactNode) => ReactNode;
}

/** Slides its children, which are in plane coordinates, under the aircraft. */
export function PanningPlane({camera, layout, children}: Props) {
  const {x, y} = useAnimatedPoint(camera.to.point, layout.pixelRatio);
  const {x: focusX, y: focusY} = getFocusPoint(layout);
  const panStyle = useAnimatedStyle(() => ({
    transform: [{translateX: focusX - x.get()}, {translateY: focusY - y.get()}],
  }));

  return (
    <Animated.View
      testID="panning-plane"
      style={[StyleSheet.absoluteFill, panStyle]}>
      {children(<TrailConnector from={camera.from.point} toX={x} toY={y} />)}
    </Animated.View>
  );
}
