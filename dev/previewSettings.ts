import {atom, getDefaultStore} from 'jotai';
import {atomWithStorage} from 'jotai/utils';

import type {LocationAvailability} from '@/services/LocationSource';
import type {
  LocationPermissionStatus,
  PermissionStatus,
} from '@/services/Permissions';

/** The simulated state of the device. The control panel writes it and the fakes read it. */
export interface PreviewSettings {
  /** Simulated seconds per second. `auto` plays any route in about five minutes. */
  playbackRate: 'auto' | number;
  gps: LocationAvailability | 'weak' | 'no_signal';
  locationPermission: LocationPermissionStatus;
  camera: PermissionStatus | 'no_hardware';
  batteryPercent: number;
  isUnplugged: boolean;
  freeSpaceGb: number;
  network: 'online' | 'slow' | 'offline';
  /** The key-value store. */
  storage: 'available' | 'full';
  /** Speech, keychain, camera capture, photo library and sharing. */
  systemServices: 'available' | 'slow' | 'failing';
  hasVoices: boolean;
}

const DEFAULT_PREVIEW_SETTINGS: PreviewSettings = {
  playbackRate: 'auto',
  gps: 'available',
  locationPermission: 'granted',
  camera: 'granted',
  batteryPercent: 100,
  isUnplugged: false,
  freeSpaceGb: 41.2,
  network: 'online',
  storage: 'available',
  systemServices: 'available',
  hasVoices: true,
};

const overridesAtom = atomWithStorage<Partial<PreviewSettings>>(
  'preview/settings',
  {},
  undefined,
  {getOnInit: true},
);

export const previewSettingsAtom = atom(
  get => ({...DEFAULT_PREVIEW_SETTINGS, ...get(overridesAtom)}),
  (get, set, changes: Partial<PreviewSettings>) =>
    set(overridesAtom, {...get(overridesAtom), ...changes}),
);

export function getPreviewSettings(): PreviewSettings {
  return getDefaultStore().get(previewSettingsAtom);
}

export function subscribeToPreviewSettings(onChange: () => void): () => void {
  return getDefaultStore().sub(previewSettingsAtom, onChange);
}
