import MapIcon from 'lucide-react-native/icons/map';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {Text} from '@/components/Text';
import {colors} from '@/constants/colors';

interface Props {
  /** The map, or null while the form lacks its input. */
  children: ReactNode;
  emptyMessage: string;
  className: string;
}

export function MapPreviewFrame({children, emptyMessage, className}: Props) {
  return (
    <View
      className={twMerge('overflow-hidden rounded-xl bg-gray-50', className)}>
      {children ?? (
        <View className="flex-1 items-center justify-center gap-2 p-5">
          <MapIcon size={32} strokeWidth={1.5} color={colors.gray[400]} />
          <Text className="text-center text-sm text-gray-600">
            {emptyMessage}
          </Text>
        </View>
      )}
    </View>
  );
}
