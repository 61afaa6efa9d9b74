import {useAtom} from 'jotai';
import {useEffect} from 'react';
import {View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {toastAtom, toastStore} from '@/atoms/toast';
import {useServices} from '@/services/ServicesContext';

import {Text} from './Text';

const TOAST_DURATION_MS = 2500;
const FOOTER_CLEARANCE = 104;
const TOP_MARGIN = 12;

/** A modal covers the root's host, so each modal renders the same toast in a host of its own. */
export function ToastHost({isAtTop}: {isAtTop?: boolean}) {
  const {clock} = useServices();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useAtom(toastAtom, {store: toastStore});

  useEffect(() => {
    if (toast) {
      return clock.startTimeout(() => setToast(null), TOAST_DURATION_MS);
    }
  }, [clock, setToast, toast]);

  if (!toast) {
    return null;
  }
  const message = (
    <View className="max-w-[480px] rounded-lg border border-white/25 bg-black/85 px-5 py-3">
      <Text className="text-center font-medium text-md text-white">
        {toast.message}
      </Text>
    </View>
  );
  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-5 items-center"
      style={
        isAtTop
          ? {top: insets.top + TOP_MARGIN}
          : {bottom: insets.bottom + FOOTER_CLEARANCE}
      }>
      {isAtTop ? (
        message
      ) : (
        <KeyboardStickyView offset={{opened: FOOTER_CLEARANCE}}>
          {message}
        </KeyboardStickyView>
      )}
    </View>
  );
}
