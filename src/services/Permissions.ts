/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';
export type LocationPermissionStatus = PermissionStatus | 'approximate';

export interface Permissions {
  checkLocation(): Promise<LocationPermissionStatus>;
  /** Shows the system prompt when the permission can still be requested. */
  requestLocation(): Promise<LocationPermissionStatus>;
  requestCamera(): Promise<PermissionStatus>;
  openAppSettings(): Promise<void>;
  /** Opens the switch for the device's location services. */
  openLocationSettings(): Promise<void>;
}
