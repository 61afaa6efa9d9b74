import MapIcon from 'lucide-react-native/icons/map';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {RegionPicture} from '@/components/regions/RegionPicture';
import {Text} from '@/components/Text';
import {colors} from '@/constants/colors';

interface Props {
  /** The map. Without one, the frame shows `emptyMessage`. */
  children?: ReactNode;
  emptyMessage: string;
  className: string;
}

export function MapPreviewFrame({children, emptyMessage, className}: Props) {
  return (
    <View
      className={twMerge(
        'overflow-hidden rounded-xl bg-display-background',
        className,
      )}>
      {children ?? (
        <>
          <RegionPicture regionId="world" />
          <View className="absolute inset-0 items-center justify-center gap-2 bg-display-background/60 p-5">
            <MapIcon size={32} strokeWidth={1.5} color={colors.white} />
            <Text className="text-center font-medium text-md text-white">
              {emptyMessage}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}
