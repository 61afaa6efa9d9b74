import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {Rect} from 'react-native-safe-area-context';

export function PositionedView({
  rect,
  children,
}: PropsWithChildren<{rect: Rect}>) {
  return (
    <View
      className="absolute"
      style={{
        left: rect.x,
        top: rect.y,
        width: rect.width,
        height: rect.height,
      }}>
      {children}
    </View>
  );
}
