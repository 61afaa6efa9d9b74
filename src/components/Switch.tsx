import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';
import type {ReactNode} from 'react';

import {Touchable} from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Content before the track, inside the same touch target. */
  children?: ReactNode;
}

export function Switch({label, value, onChange, children}: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3">
      {children}
      <View
        className={twJoin(
          'w-[50px] rounded-full p-0.5',
          value ? 'items-end bg-primary' : 'items-start bg-gray-400',
        )}>
        <View className="h-[26px] w-[26px] rounded-full bg-white" />
      </View>
    </Touchable>
  );
}
