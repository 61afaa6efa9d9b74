import type {ReactNode} from 'react';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {Text} from './Text';

interface Props {
  title: string;
  caption?: string;
  children: ReactNode;
  className?: string;
}

export function Section({title, caption, children, className}: Props) {
  return (
    <View className={twJoin('gap-2.5', className)}>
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
