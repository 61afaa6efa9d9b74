import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {colors} from '@/constants/colors';
import {MAX_FONT_SCALE} from '@/constants/layout';

import {Text} from './Text';

const LINE_HEIGHT = 20;

const TONES = {
  info: {icon: Info, palette: colors.primary},
  success: {icon: CircleCheck, palette: colors.success},
  warning: {icon: TriangleAlert, palette: colors.warning},
  error: {icon: CircleAlert, palette: colors.error},
};

interface Props {
  tone: keyof typeof TONES;
  message: string;
  title?: string;
  icon?: LucideIcon;
  /** An action under the message. */
  children?: ReactNode;
}

export function Notice({tone, message, title, icon, children}: Props) {
  const {palette} = TONES[tone];
  const Icon = icon ?? TONES[tone].icon;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className="flex-row gap-3 rounded-xl p-3.5"
      style={{backgroundColor: palette.tint}}>
      <Icon size={LINE_HEIGHT * fontScale} color={palette.DEFAULT} />
      <View className="flex-1 items-start gap-2.5">
        <View className="gap-0.5 self-stretch">
          {title ? (
            <Text className="font-semibold text-sm">{title}</Text>
          ) : null}
          <Text className="text-sm">{message}</Text>
        </View>
        {children}
      </View>
    </View>
  );
}
