import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from './Text';

interface Props {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function Section({title, caption, children}: Props) {
  return (
    <View className="gap-2.5">
      <View>
        <Text role="heading" className="font-bold text-lg">
          {title}
        </Text>
        {caption ? (
          <Text className="text-xs text-gray-600">{caption}</Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
