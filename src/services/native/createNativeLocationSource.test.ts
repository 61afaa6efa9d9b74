import Geolocation from '@react-native-community/geolocation';
import DeviceInfo from 'react-native-device-info';

import {setPlatform} from '../../../test/native/setPlatform';
import {createNativeLocationSource} from './createNativeLocationSource';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({
  hasSystemFeature: jest.fn(),
  isLocationEnabled: jest.fn(),
}));
jest.useFakeTimers();

function emitPosition() {
  const [onPosition] = Geolocation.watchPosition.mock.lastCall;
  onPosition({timestamp: 1, coords: {latitude: 47, longitude: 8, accuracy: 5}});
}

function emitUnavailableError() {
  const [, onError] = Geolocation.watchPosition.mock.lastCall;
  onError({code: 2});
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
});

it('watches the GPS receiver without a distance filter', () => {
  createNativeLocationSource().watchFixes(jest.fn());

  expect(Geolocation.watchPosition.mock.lastCall[2]).toEqual({
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
});

it('keeps delivering fixes after another listener stops', () => {
  const source = createNativeLocationSource();
  const onFix = jest.fn();
  const stopOtherWatch = source.watchFixes(jest.fn());
  source.watchFixes(onFix);

  stopOtherWatch();
  emitPosition();

  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  expect(onFix).toHaveBeenCalledWith(
    expect.objectContaining({lat: 47, lon: 8}),
  );
});

it('clears the watch when the last listener stops', () => {
  const stopWatch = createNativeLocationSource().watchFixes(jest.fn());

  stopWatch();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

it('restarts an Android watch that started with location off', () => {
  createNativeLocationSource().watchFixes(jest.fn());

  emitUnavailableError();
  jest.runAllTimers();

  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
});

it('cancels a pending restart when the watch stops', () => {
  const stopWatch = createNativeLocationSource().watchFixes(jest.fn());
  emitUnavailableError();

  stopWatch();
  jest.runAllTimers();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

it('keeps an iOS watch after a transient error', () => {
  setPlatform('ios');
  createNativeLocationSource().watchFixes(jest.fn());

  emitUnavailableError();
  jest.runAllTimers();

  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});

it.each([
  {
    platform: 'android',
    hasFeature: false,
    isEnabled: true,
    expected: 'no_hardware',
  },
  {
    platform: 'android',
    hasFeature: true,
    isEnabled: false,
    expected: 'services_off',
  },
  {
    platform: 'android',
    hasFeature: true,
    isEnabled: true,
    expected: 'available',
  },
  {platform: 'ios', hasFeature: false, isEnabled: true, expected: 'available'},
])(
  'reports $expected on $platform',
  async ({platform, hasFeature, isEnabled, expected}) => {
    setPlatform(platform);
    DeviceInfo.hasSystemFeature.mockResolvedValue(hasFeature);
    DeviceInfo.isLocationEnabled.mockResolvedValue(isEnabled);

    expect(await createNativeLocationSource().getAvailability()).toBe(expected);
  },
);
