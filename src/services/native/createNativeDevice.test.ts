import {DeviceEventEmitter, NativeModules} from 'react-native';
import DeviceInfo from 'react-native-device-info';

import {createNativeDevice} from './createNativeDevice';

jest.mock('react-native-device-info', () =>
  jest.requireActual(
    'react-native-device-info/jest/react-native-device-info-mock',
  ),
);

NativeModules.RNDeviceInfo = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

function watchBattery(powerState) {
  DeviceInfo.getPowerStateSync.mockReturnValue(powerState);
  const statuses = [];
  const stopWatch = createNativeDevice().watchBattery(status =>
    statuses.push(status),
  );
  return {statuses, stopWatch};
}

it('rounds a float32 level of 20% to exactly 20', () => {
  const {statuses} = watchBattery({batteryLevel: Math.fround(0.2)});

  expect(statuses[0].levelPercent).toBe(20);
});

it('maps a level of -1 to null', () => {
  const {statuses} = watchBattery({batteryLevel: -1});

  expect(statuses[0].levelPercent).toBeNull();
});

it.each([
  ['unplugged', true],
  ['charging', false],
  ['full', false],
  ['unknown', false],
])('maps batteryState=%s to isUnplugged=%s', (batteryState, expected) => {
  const {statuses} = watchBattery({batteryLevel: 1, batteryState});

  expect(statuses[0].isUnplugged).toBe(expected);
});

it.each([
  'RNDeviceInfo_powerStateDidChange',
  'RNDeviceInfo_batteryLevelDidChange',
])('reports the new status after %s', eventName => {
  const {statuses} = watchBattery({
    batteryLevel: 0.5,
    batteryState: 'charging',
  });
  DeviceInfo.getPowerStateSync.mockReturnValue({
    batteryLevel: 0.49,
    batteryState: 'unplugged',
  });

  DeviceEventEmitter.emit(eventName);

  expect(statuses[1]).toEqual({levelPercent: 49, isUnplugged: true});
});

it('reports nothing after the watch stops', () => {
  const {statuses, stopWatch} = watchBattery({batteryLevel: 0.5});

  stopWatch();
  DeviceEventEmitter.emit('RNDeviceInfo_batteryLevelDidChange');

  expect(statuses).toHaveLength(1);
});
