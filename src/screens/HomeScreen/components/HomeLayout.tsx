import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useWindowLayout} from '@/hooks/useWindowLayout';

import {BrandGradient} from './BrandGradient';
import {HomeHeader} from './HomeHeader';

interface Props {
  /** Takes the space that `children` leave. */
  picture: ReactNode;
  children: ReactNode;
}

/** A blue header and a white panel: side by side in landscape, else stacked. */
export function HomeLayout({picture, children}: Props) {
  const insets = useSafeAreaInsets();
  const {isLandscape, isLarge} = useWindowLayout();
  const header = <HomeHeader>{picture}</HomeHeader>;
  const panel = (
    <View className={isLarge ? 'gap-7 p-10' : 'gap-3 px-5 pb-3 pt-5'}>
      {children}
    </View>
  );

  if (isLandscape) {
    return (
      <View
        className="flex-1 flex-row bg-primary-dark"
        style={{paddingTop: insets.top, paddingLeft: insets.left}}>
        <BrandGradient />
        <View className="flex-1" style={{paddingBottom: insets.bottom}}>
          {header}
        </View>
        <View className="mt-3 w-1/2 max-w-[500px] overflow-hidden rounded-tl-[20px] bg-white">
          <ScrollView
            contentContainerStyle={{
              flexGrow: 1,
              justifyContent: 'center',
              paddingRight: insets.right,
              paddingBottom: insets.bottom,
            }}>
            {panel}
          </ScrollView>
        </View>
      </View>
    );
  }
  return (
    <View className="flex-1 bg-primary-dark" style={{paddingTop: insets.top}}>
      {/* Overscroll reveals blue above the content and white below it. */}
      <View className="absolute inset-x-0 bottom-0 h-1/2 bg-white" />
      <ScrollView contentContainerClassName="grow">
        <View className="grow bg-primary-dark pb-5">
          <BrandGradient />
          {header}
        </View>
        <View
          className="-mt-5 rounded-t-[20px] bg-white"
          style={{paddingBottom: insets.bottom}}>
          {panel}
        </View>
      </ScrollView>
    </View>
  );
}
