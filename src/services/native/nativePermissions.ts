import {Linking, Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  type LocationAccuracy,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import {match} from 'ts-pattern';

import type {
  LocationPermissionStatus,
  Permissions,
  PermissionStatus,
} from '../Permissions';

const {ANDROID, IOS} = PERMISSIONS;

/** Android ignores a request for the fine permission without the coarse one. */
const ANDROID_LOCATION_PERMISSIONS = [
  ANDROID.ACCESS_FINE_LOCATION,
  ANDROID.ACCESS_COARSE_LOCATION,
];

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const IOS_PURPOSE_KEY = 'MovingMap';

function convertStatus(status: LibraryStatus): PermissionStatus {
  return match<LibraryStatus, PermissionStatus>(status)
    .with('granted', 'limited', () => 'granted')
    .with('denied', () => 'denied')
    .with('blocked', 'unavailable', () => 'blocked')
    .exhaustive();
}

function convertAndroidLocationStatus(
  statuses: Record<string, LibraryStatus>,
): LocationPermissionStatus {
  const fineStatus = convertStatus(statuses[ANDROID.ACCESS_FINE_LOCATION]);
  const hasCoarse = statuses[ANDROID.ACCESS_COARSE_LOCATION] === 'granted';
  return fineStatus !== 'granted' && hasCoarse ? 'approximate' : fineStatus;
}

/** `getAccuracy` rejects unless the permission is granted. */
async function convertIosLocationStatus(
  status: LibraryStatus,
  getAccuracy: () => Promise<LocationAccuracy>,
): Promise<LocationPermissionStatus> {
  return status === 'granted' && (await getAccuracy()) === 'reduced'
    ? 'approximate'
    : convertStatus(status);
}

const androidPermissions: Permissions = {
  checkLocation: async () =>
    convertAndroidLocationStatus(
      await checkMultiple(ANDROID_LOCATION_PERMISSIONS),
    ),
  requestLocation: async () =>
    convertAndroidLocationStatus(
      await requestMultiple(ANDROID_LOCATION_PERMISSIONS),
    ),
  requestCamera: async () => convertStatus(await request(ANDROID.CAMERA)),
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () =>
    Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
};

const iosPermissions: Permissions = {
  checkLocation: async () =>
    convertIosLocationStatus(
      await check(IOS.LOCATION_WHEN_IN_USE),
      checkLocationAccuracy,
    ),
  requestLocation: async () =>
    convertIosLocationStatus(await request(IOS.LOCATION_WHEN_IN_USE), () =>
      requestLocationAccuracy({purposeKey: IOS_PURPOSE_KEY}),
    ),
  requestCamera: async () => convertStatus(await request(IOS.CAMERA)),
  openAppSettings: () => Linking.openSettings(),
  // iOS has no public link to the Location Services switch.
  openLocationSettings: () => Linking.openSettings(),
};

export function getNativePermissions(): Permissions {
  return Platform.OS === 'android' ? androidPermissions : iosPermissions;
}
