import X from 'lucide-react-native/icons/x';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {SafeAreaView, useSafeAreaInsets} from 'react-native-safe-area-context';
import {twJoin} from 'tailwind-merge';

import {useWindowLayout} from '@/hooks/useWindowLayout';

import {IconButton} from './IconButton';
import {Text} from './Text';
import {ToastHost} from './ToastHost';

interface Props {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** False for content with its own list: the sheet then takes its full height and sets no gutter. */
  isScrollable?: boolean;
  /** Widens the sheet for content in two columns. */
  hasColumns?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Called for every touch inside the sheet, including those on its controls. */
  onTouchStart?: () => void;
}

/**
 * A sheet at the bottom of a phone, centred on a tablet. iOS presents one modal
 * at a time, so a flow with several steps swaps the content of one sheet.
 */
export function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
  isScrollable = true,
  hasColumns,
  footer,
  onTouchStart,
}: Props) {
  const {t} = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const insets = useSafeAreaInsets();
  const {isLarge, isWide} = useWindowLayout();
  // Above a landscape phone's keyboard, a header would leave a list no room.
  const hasSideHeader = !isScrollable && isWide && !isLarge;
  const bottomInset = isLarge ? 0 : insets.bottom;

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onShow={() => scrollViewRef.current?.flashScrollIndicators()}
      onRequestClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-black/50"
      />
      {/* On Android, `insets` omits a side navigation bar, which a modal extends under. */}
      <SafeAreaView
        edges={['left', 'right']}
        pointerEvents="box-none"
        style={styles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard's height includes the bottom inset.
          keyboardVerticalOffset={-bottomInset}
          pointerEvents="box-none"
          style={styles.fill}>
          <View
            pointerEvents="box-none"
            className={twJoin(
              'flex-1 items-center',
              isLarge ? 'justify-center pb-3' : 'justify-end',
            )}
            style={{paddingTop: insets.top + 12}}>
            <View
              onTouchStart={onTouchStart}
              className={twJoin(
                'w-full shrink overflow-hidden bg-white',
                hasSideHeader || hasColumns ? 'max-w-[750px]' : 'max-w-[520px]',
                hasSideHeader && 'flex-row',
                isLarge ? 'rounded-[20px]' : 'rounded-t-[20px]',
                !isScrollable && 'h-[760px]',
              )}
              style={{paddingBottom: bottomInset}}>
              <View
                className={twJoin(
                  'items-start gap-2',
                  hasSideHeader
                    ? 'w-56 flex-row-reverse pl-2.5 pt-2.5'
                    : 'flex-row pb-1 pl-5 pr-2.5 pt-3.5',
                )}>
                <Text role="heading" className="flex-1 pt-2 font-bold text-xl">
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
              {isScrollable ? (
                <ScrollView
                  ref={scrollViewRef}
                  persistentScrollbar
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-5 px-5 pb-5 pt-1">
                  {children}
                </ScrollView>
              ) : (
                <View className="flex-1">{children}</View>
              )}
              {footer ? (
                <View
                  className={twJoin(
                    'border-t border-gray-100 px-5',
                    isLarge ? 'pb-5 pt-4' : 'py-3',
                  )}>
                  {footer}
                </View>
              ) : null}
            </View>
          </View>
        </KeyboardAvoidingView>
      </SafeAreaView>
      {/* On a phone, a toast at the bottom would cover the sheet's text. */}
      <ToastHost isAtTop={!isLarge} />
    </Modal>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
