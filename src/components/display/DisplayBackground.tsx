import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {twJoin} from 'tailwind-merge';

import {colors} from '@/constants/colors';

import {GradientFill} from '../GradientFill';

const BACKGROUND_STOPS = [
  {offset: 0, color: colors.display.glow},
  {offset: 0.6, color: colors.display.background},
];

/** The background of a page without a full-screen map. `className` styles the safe area inside it. */
export function DisplayBackground({
  className,
  children,
}: PropsWithChildren<{className?: string}>) {
  const {top, right, bottom, left} = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-display-background">
      <GradientFill stops={BACKGROUND_STOPS} />
      <View
        className={twJoin('flex-1', className)}
        style={{
          marginTop: top,
          marginRight: right,
          marginBottom: bottom,
          marginLeft: left,
        }}>
        {children}
      </View>
    </View>
  );
}
