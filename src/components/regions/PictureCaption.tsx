import type {ReactNode} from 'react';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {GradientFill} from '@/components/GradientFill';
import {Text} from '@/components/Text';
import {colors} from '@/constants/colors';
import {useWindowLayout} from '@/hooks/useWindowLayout';

const SCRIM_STOPS = [
  {offset: 0, color: colors.display.background, opacity: 0},
  {offset: 0.45, color: colors.display.background, opacity: 0.55},
  {offset: 1, color: colors.display.background, opacity: 0.85},
];

interface Props {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** White text on a scrim, for the bottom edge of a `RegionPicture`. */
export function PictureCaption({title, subtitle, trailing, children}: Props) {
  const {isLarge} = useWindowLayout();
  return (
    <View
      className={twJoin(
        'gap-2',
        isLarge ? 'px-4 pb-4 pt-12' : 'px-4 pb-3 pt-7',
      )}>
      <GradientFill stops={SCRIM_STOPS} />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text
            className={twJoin(
              'font-bold text-white',
              isLarge ? 'text-2xl' : 'text-xl',
            )}>
            {title}
          </Text>
          <Text
            className={twJoin('text-white', isLarge ? 'text-sm' : 'text-xs')}>
            {subtitle}
          </Text>
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}
