import {MINUTE_MS, SECOND_MS} from '@/constants/time';
import type {LocationAvailability} from '@/services/LocationSource';
import type {LocationPermissionStatus} from '@/services/Permissions';

export const NO_SIGNAL_TIMEOUT_MS = 60 * SECOND_MS;
export const WEAK_ACCURACY_M = 100;

/** After this long without a fix, the permission and the availability are checked. */
export const GPS_ACCESS_CHECK_INTERVAL_MS = 3 * SECOND_MS;

export interface GpsAccess {
  permission: LocationPermissionStatus;
  availability: LocationAvailability;
}

interface GpsInputs extends GpsAccess {
  watchStartedAt: number | null;
  fixReceivedAt: number | null;
  accuracyM: number | null;
}

export type GpsStatus =
  | {kind: 'acquiring'}
  | {kind: 'ok'}
  | {kind: 'weak'}
  | {kind: 'no_signal'; fixAgeMinutes: number | null}
  | {kind: 'no_hardware'}
  | {kind: 'services_off'}
  | {
      kind: 'no_permission';
      permission: Exclude<LocationPermissionStatus, 'granted'>;
    };

export function getGpsStatus(inputs: GpsInputs, nowMs: number): GpsStatus {
  const {permission, availability, watchStartedAt, fixReceivedAt} = inputs;
  const fixAgeMs = fixReceivedAt === null ? Infinity : nowMs - fixReceivedAt;

  if (permission !== 'granted') {
    return {kind: 'no_permission', permission};
  }
  // An external receiver delivers fixes to a device that has no GPS hardware.
  if (
    availability !== 'available' &&
    fixAgeMs >= GPS_ACCESS_CHECK_INTERVAL_MS
  ) {
    return {kind: availability};
  }
  if (fixAgeMs < NO_SIGNAL_TIMEOUT_MS) {
    return {kind: (inputs.accuracyM ?? 0) > WEAK_ACCURACY_M ? 'weak' : 'ok'};
  }
  if (nowMs - (watchStartedAt ?? nowMs) < NO_SIGNAL_TIMEOUT_MS) {
    return {kind: 'acquiring'};
  }
  return {
    kind: 'no_signal',
    fixAgeMinutes:
      fixReceivedAt === null ? null : Math.floor(fixAgeMs / MINUTE_MS),
  };
}
