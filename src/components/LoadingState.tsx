import {ActivityIndicator, View} from 'react-native';

import {colors} from '@/constants/colors';

import {Text} from './Text';

export function LoadingState({label}: {label: string}) {
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <ActivityIndicator
        size="large"
        color={colors.primary.DEFAULT}
        aria-label={label}
      />
      <Text className="text-md text-gray-600">{label}</Text>
    </View>
  );
}
