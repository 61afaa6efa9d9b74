import {AppState} from 'react-native';
import InCallManager from 'react-native-incall-manager';

import {setPlatform} from '../../../test/native/setPlatform';
import {createNativeScreenControl} from './createNativeScreenControl';

let mockLevel;

jest.mock('@adrianso/react-native-device-brightness', () => ({
  getBrightnessLevel: async () => mockLevel,
  setBrightnessLevel: async level => {
    mockLevel = level;
  },
}));
jest.mock('react-native-incall-manager', () => ({
  setKeepScreenOn: jest.fn(),
  start: jest.fn(),
}));

function createScreenControl(platform) {
  setPlatform(platform);
  mockLevel = 0.8;
  AppState.currentState = 'active';
  return createNativeScreenControl();
}

async function setAppState(state) {
  AppState.currentState = state;
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  await onChange(state);
}

it('keeps the screen awake without starting call mode', () => {
  createScreenControl('android').setKeepAwake(true);

  expect(InCallManager.setKeepScreenOn).toHaveBeenCalledWith(true);
  expect(InCallManager.start).not.toHaveBeenCalled();
});

it('returns the Android window to the system brightness', async () => {
  const screenControl = createScreenControl('android');
  await screenControl.setBrightness(30);

  await screenControl.restoreBrightness();

  expect(mockLevel).toBe(-1);
});

describe('on iOS', () => {
  it('restores the level from before the first of two changes', async () => {
    const screenControl = createScreenControl('ios');
    await screenControl.setBrightness(30);
    await screenControl.setBrightness(50);

    await screenControl.restoreBrightness();

    expect(mockLevel).toBe(0.8);
  });

  it('ends at the original level when a restore overlaps a change', async () => {
    const screenControl = createScreenControl('ios');

    await Promise.all([
      screenControl.setBrightness(30),
      screenControl.restoreBrightness(),
    ]);

    expect(mockLevel).toBe(0.8);
  });

  it('keeps the original level when a change overlaps a restore', async () => {
    const screenControl = createScreenControl('ios');
    await screenControl.setBrightness(30);
    await Promise.all([
      screenControl.restoreBrightness(),
      screenControl.setBrightness(50),
    ]);

    await screenControl.restoreBrightness();

    expect(mockLevel).toBe(0.8);
  });

  it('restores the level when the app becomes inactive', async () => {
    await createScreenControl('ios').setBrightness(30);

    await setAppState('inactive');

    expect(mockLevel).toBe(0.8);
  });

  it('dims again when the app becomes active', async () => {
    await createScreenControl('ios').setBrightness(30);
    await setAppState('inactive');

    await setAppState('active');

    expect(mockLevel).toBe(0.3);
  });
});
