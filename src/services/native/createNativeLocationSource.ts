import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import DeviceInfo from 'react-native-device-info';

import type {PositionFix} from '@/models/PositionFix';

import type {LocationAvailability, LocationSource} from '../LocationSource';
import {convertPosition} from './convertPosition';

/** The defaults are the network provider and one update per 100 m. */
const WATCH_OPTIONS = {enableHighAccuracy: true, distanceFilter: 0};
const RESTART_DELAY_MS = 3000;
const GPS_FEATURE = 'android.hardware.location.gps';

/** iOS has no API that tells whether a device has a GPS receiver. */
async function getAvailability(): Promise<LocationAvailability> {
  if (
    Platform.OS === 'android' &&
    !(await DeviceInfo.hasSystemFeature(GPS_FEATURE))
  ) {
    return 'no_hardware';
  }
  return (await DeviceInfo.isLocationEnabled()) ? 'available' : 'services_off';
}

/**
 * All listeners share one watch, because the library reuses the ids of
 * overlapping watches and restarts the receiver only after the last is cleared.
 */
export function createNativeLocationSource(): LocationSource {
  const listeners = new Set<(fix: PositionFix) => void>();
  let watchId = 0;
  let restartTimerId: ReturnType<typeof setTimeout> | undefined;

  function emitPosition(response: GeolocationResponse) {
    const fix = convertPosition(response);
    if (fix) {
      listeners.forEach(onFix => onFix(fix));
    }
  }

  // An Android watch that starts with location switched off never recovers. An iOS watch does.
  function handleError() {
    if (Platform.OS === 'android') {
      clearTimeout(restartTimerId);
      restartTimerId = setTimeout(() => {
        stopWatch();
        startWatch();
      }, RESTART_DELAY_MS);
    }
  }

  function startWatch() {
    watchId = Geolocation.watchPosition(
      emitPosition,
      handleError,
      WATCH_OPTIONS,
    );
  }

  function stopWatch() {
    clearTimeout(restartTimerId);
    Geolocation.clearWatch(watchId);
  }

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'android',
    enableBackgroundLocationUpdates: false,
  });

  return {
    getAvailability,
    watchFixes(onFix) {
      if (listeners.size === 0) {
        startWatch();
      }
      listeners.add(onFix);
      return () => {
        if (listeners.delete(onFix) && listeners.size === 0) {
          stopWatch();
        }
      };
    },
  };
}
