import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-root-toast';

import {colors} from '@/constants/colors';
import {fonts} from '@/constants/fonts';

const TOAST_DURATION_MS = 2500;
/** Negative positions count from the bottom edge. This one clears a pinned button. */
const TOAST_POSITION = -96;

export function showToast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show(message, {
    duration: TOAST_DURATION_MS,
    position: TOAST_POSITION,
    opacity: 0.85,
    shadow: false,
    backgroundColor: colors.black,
    containerStyle: {
      borderRadius: 8,
      paddingHorizontal: 20,
      paddingVertical: 12,
    },
    textStyle: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 22},
  });
}
