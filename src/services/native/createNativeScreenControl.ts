import {
  getBrightnessLevel,
  setBrightnessLevel,
} from '@adrianso/react-native-device-brightness';
import {AppState, Platform} from 'react-native';
import InCallManager from 'react-native-incall-manager';

import type {ScreenControl} from '../ScreenControl';

type BrightnessControl = Omit<ScreenControl, 'setKeepAwake'>;

/** `WindowManager.LayoutParams.BRIGHTNESS_OVERRIDE_NONE` */
const ANDROID_SYSTEM_LEVEL = -1;

/** The level applies only to the app's window. */
const androidBrightnessControl: BrightnessControl = {
  setBrightness: levelPercent => setBrightnessLevel(levelPercent / 100),
  restoreBrightness: () => setBrightnessLevel(ANDROID_SYSTEM_LEVEL),
};

/**
 * The level applies to the whole device, and an app in the background cannot
 * change it. It is therefore restored as soon as the app becomes inactive.
 */
function createIosBrightnessControl(): BrightnessControl {
  let requestedLevel: number | null = null;
  let originalLevel: number | null = null;

  async function applyLevel() {
    // The state is read after the await, so overlapping calls all apply the latest request.
    const currentLevel = await getBrightnessLevel();
    if (requestedLevel !== null && AppState.currentState === 'active') {
      originalLevel ??= currentLevel;
      await setBrightnessLevel(requestedLevel);
    } else if (originalLevel !== null) {
      const restoredLevel = originalLevel;
      originalLevel = null;
      await setBrightnessLevel(restoredLevel);
    }
  }

  AppState.addEventListener('change', applyLevel);

  return {
    setBrightness(levelPercent) {
      requestedLevel = levelPercent / 100;
      return applyLevel();
    },
    restoreBrightness() {
      requestedLevel = null;
      return applyLevel();
    },
  };
}

export function createNativeScreenControl(): ScreenControl {
  return {
    // Never call InCallManager.start(): call mode routes audio to the earpiece and
    // lets the proximity sensor blank the screen. Speech follows the media route.
    setKeepAwake: isEnabled => InCallManager.setKeepScreenOn(isEnabled),
    ...(Platform.OS === 'android'
      ? androidBrightnessControl
      : createIosBrightnessControl()),
  };
}
