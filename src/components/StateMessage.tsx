import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {colors} from '@/constants/colors';
import {useWindowLayout} from '@/hooks/useWindowLayout';

import {Text} from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty or error state, centred in the available space. */
export function StateMessage({icon: Icon, title, message, children}: Props) {
  const {isCompact} = useWindowLayout();
  return (
    <View
      className={twJoin(
        'grow items-center justify-center px-5',
        isCompact ? 'gap-3 py-2' : 'gap-5 py-8',
      )}>
      {!isCompact && (
        <View className="h-20 w-20 items-center justify-center rounded-full bg-primary-tint">
          <Icon size={36} strokeWidth={1.75} color={colors.primary.DEFAULT} />
        </View>
      )}
      <View className="max-w-[380px] gap-1.5">
        <Text role="heading" className="text-center font-bold text-xl">
          {title}
        </Text>
        <Text className="text-center text-md text-gray-600">{message}</Text>
      </View>
      {children}
    </View>
  );
}
