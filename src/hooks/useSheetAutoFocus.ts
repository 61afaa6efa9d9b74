import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';

/** The duration of a modal's fade, after which its window has the input focus. */
const ANDROID_FOCUS_DELAY_MS = 300;

/**
 * Returns the `autoFocus` prop for an input inside a modal. Android creates a
 * modal's window unfocusable and ignores a keyboard request made on mount, so
 * there `focusInput` runs after a delay instead.
 */
export function useSheetAutoFocus(
  isEnabled: boolean,
  focusInput: () => void,
): boolean {
  const isDelayed = isEnabled && Platform.OS === 'android';
  const handleTimeout = useEffectEvent(focusInput);

  useEffect(() => {
    if (isDelayed) {
      const timerId = setTimeout(() => handleTimeout(), ANDROID_FOCUS_DELAY_MS);
      return () => clearTimeout(timerId);
    }
  }, [isDelayed]);

  return isEnabled && !isDelayed;
}
