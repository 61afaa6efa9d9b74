import type {ReactNode} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {getRectStyle} from '@/features/map/components/getRectStyle';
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
  const panStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -x.get()}, {translateY: -y.get()}],
  }));
  const frame = {...getFocusPoint(layout), ...layout.size};

  return (
    <Animated.View
      testID="panning-plane"
      style={[getRectStyle(frame), panStyle]}>
      {children(<TrailConnector from={camera.from.point} toX={x} toY={y} />)}
    </Animated.View>
  );
}
