import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {useWindowLayout} from '@/hooks/useWindowLayout';

interface Props {
  label: string;
  maxHeight?: number;
  children: ReactNode;
}

/** Lays a display page out at the size of the window and scales it into a tablet's frame. */
export function PagePreview({label, maxHeight = Infinity, children}: Props) {
  const {width, height} = useWindowLayout();
  const [availableWidth, setAvailableWidth] = useState(0);
  const scale = Math.min(availableWidth / width, maxHeight / height);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="mx-2.5 items-center"
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}>
      <View className="-mx-2.5 rounded-[22px] bg-black p-2.5">
        <View
          pointerEvents="none"
          className="overflow-hidden rounded-xl"
          style={{
            width: Math.floor(width * scale),
            height: Math.floor(height * scale),
          }}>
          <View
            style={{
              width,
              height,
              transform: [{scale}],
              transformOrigin: 'top left',
            }}>
            {children}
          </View>
        </View>
      </View>
    </View>
  );
}
