import {NativeEventEmitter, NativeModules} from 'react-native';
import DeviceInfo from 'react-native-device-info';

import type {BatteryStatus, Device} from '../Device';

/** The first event misses level changes, and the second misses charger changes. */
const BATTERY_EVENTS = [
  'RNDeviceInfo_powerStateDidChange',
  'RNDeviceInfo_batteryLevelDidChange',
];

function readBatteryStatus(): BatteryStatus {
  const {batteryLevel = -1, batteryState} = DeviceInfo.getPowerStateSync();
  return {
    // The level is a float32, so 20% arrives as 0.20000000298. Unknown is -1.
    levelPercent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
    isUnplugged: batteryState === 'unplugged',
  };
}

export function createNativeDevice(): Device {
  const emitter = new NativeEventEmitter(NativeModules.RNDeviceInfo);
  return {
    isTablet: DeviceInfo.isTablet(),
    appVersion: DeviceInfo.getVersion(),
    watchBattery(onChange) {
      const reportStatus = () => onChange(readBatteryStatus());
      const subscriptions = BATTERY_EVENTS.map(eventName =>
        emitter.addListener(eventName, reportStatus),
      );
      reportStatus();
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
