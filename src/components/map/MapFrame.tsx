import {useState, type ReactNode} from 'react';
import {PixelRatio, View, type LayoutChangeEvent} from 'react-native';

import type {Insets, Size} from '@/features/map/geometry';
import type {MapLayout} from '@/features/map/viewport/MapLayout';

const NO_INSETS: Insets = {top: 0, right: 0, bottom: 0, left: 0};

interface Props {
  accessibilityLabel: string;
  insets?: Insets;
  children: (layout: MapLayout) => ReactNode;
}

/** Fills its parent, and renders the map once its size is known. */
export function MapFrame({
  accessibilityLabel,
  insets = NO_INSETS,
  children,
}: Props) {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A covered screen reports an empty layout. The map keeps its picture.
    if (layout.width > 0 && layout.height > 0) {
      setSize({
        width: Math.ceil(layout.width),
        height: Math.ceil(layout.height),
      });
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className="pointer-events-none absolute inset-0 select-none overflow-hidden bg-map-background"
      onLayout={handleLayout}>
      {size && children({size, insets, pixelRatio: PixelRatio.get()})}
    </View>
  );
}
