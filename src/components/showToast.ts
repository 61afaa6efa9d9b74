import {AccessibilityInfo} from 'react-native';

import {toastAtom, toastStore} from '@/atoms/toast';

export function showToast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  toastStore.set(toastAtom, {message});
}
