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

/**
 * A blue header and a white panel: side by side in landscape, else stacked.
 * `children` have the same ancestors in both, so a rotation keeps their state.
 */
export function HomeLayout({picture, children}: Props) {
  const insets = useSafeAreaInsets();
  const {isLandscape, isLarge} = useWindowLayout();
  const header = <HomeHeader>{picture}</HomeHeader>;

  return (
    <View
      className="flex-1 flex-row bg-primary-dark"
      style={{paddingTop: insets.top, paddingLeft: insets.left}}>
      {isLandscape ? (
        <>
          <BrandGradient />
          <View className="flex-1" style={{paddingBottom: insets.bottom}}>
            {header}
          </View>
        </>
      ) : (
        // Overscroll reveals blue above the content and white below it.
        <View className="absolute inset-x-0 bottom-0 h-1/2 bg-white" />
      )}
      <View
        className={
          isLandscape
            ? 'mt-3 w-1/2 max-w-[500px] overflow-hidden rounded-tl-[20px] bg-white'
            : 'flex-1'
        }>
        <ScrollView contentContainerClassName="grow justify-center">
          {!isLandscape && (
            <View className="-mb-5 grow bg-primary-dark pb-5">
              <BrandGradient />
              {header}
            </View>
          )}
          <View
            className="rounded-t-[20px] bg-white"
            style={{paddingRight: insets.right, paddingBottom: insets.bottom}}>
            <View className={isLarge ? 'gap-7 p-10' : 'gap-3 px-5 pb-3 pt-5'}>
              {children}
            </View>
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
