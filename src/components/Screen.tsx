import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
} from 'react-native-keyboard-controller';
import {SafeAreaView} from 'react-native-safe-area-context';
import {twJoin} from 'tailwind-merge';

import {useWindowLayout} from '@/hooks/useWindowLayout';

import {ScreenHeader} from './ScreenHeader';

/** Keeps the caption under a focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 64;

interface Props {
  title: string;
  children: ReactNode;
  headerAction?: ReactNode;
  /** Pinned above the bottom safe area. */
  footer?: ReactNode;
  /** Takes the left half of the screen, at full height. It must hold no text input. */
  sidePane?: ReactNode;
  /** False for content with its own list, which then also sets its own gutter. */
  isScrollable?: boolean;
}

/** The frame of an operator screen: safe areas, header, keyboard avoidance and footer. */
export function Screen({
  title,
  children,
  headerAction,
  footer,
  sidePane,
  isScrollable = true,
}: Props) {
  const {isWide, isLarge} = useWindowLayout();
  return (
    <SafeAreaView style={styles.fill}>
      <View className={twJoin('flex-1', isLarge && 'px-5 pt-3')}>
        <ScreenHeader title={title} action={headerAction} />
        <View className="flex-1 flex-row">
          {sidePane ? (
            <ScrollView
              className="flex-1"
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="grow gap-4 px-5 pb-6 pt-2">
              {sidePane}
            </ScrollView>
          ) : null}
          <View className="flex-1">
            {isScrollable ? (
              <KeyboardAwareScrollView
                bottomOffset={KEYBOARD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.scrollContent}>
                {children}
              </KeyboardAwareScrollView>
            ) : (
              <KeyboardAvoidingView
                behavior="padding"
                automaticOffset
                style={styles.fill}>
                {children}
              </KeyboardAvoidingView>
            )}
            {footer ? (
              <View
                className={twJoin(
                  'border-t border-gray-100',
                  isLarge ? 'pb-6 pt-3' : 'py-2.5',
                )}>
                <View
                  className={twJoin(
                    'gap-2 px-5',
                    isWide && !sidePane && 'w-1/2 self-end',
                  )}>
                  {footer}
                </View>
              </View>
            ) : null}
          </View>
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  scrollContent: {
    flexGrow: 1,
    gap: 24,
    paddingHorizontal: 20,
    paddingTop: 8,
    paddingBottom: 24,
  },
});
