import {View} from 'react-native';

import {colors} from '@/constants/colors';

import {Text} from './Text';

const TONES = {
  neutral: {DEFAULT: colors.gray[600], tint: colors.gray[100]},
  info: colors.primary,
  success: colors.success,
  error: colors.error,
};

interface Props {
  label: string;
  tone?: keyof typeof TONES;
}

export function Badge({label, tone = 'neutral'}: Props) {
  return (
    <View
      className="rounded px-1.5 py-0.5"
      style={{backgroundColor: TONES[tone].tint}}>
      <Text
        className="font-semibold text-2xs"
        style={{color: TONES[tone].DEFAULT}}>
        {label}
      </Text>
    </View>
  );
}
