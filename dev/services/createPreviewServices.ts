import {LARGE_WINDOW_MIN_SIZE} from '@/constants/layout';
import {systemClock} from '@/services/Clock';
import type {KeyValueStore} from '@/services/KeyValueStore';
import type {LocationSource} from '@/services/LocationSource';
import type {Services} from '@/services/Services';

import {version} from '../../package.json';
import {logActivity} from '../activityLog';
import {
  getPreviewSettings,
  subscribeToPreviewSettings,
} from '../previewSettings';
import {createFakeFileStore} from './createFakeFileStore';
import {createFakeSpeaker} from './createFakeSpeaker';
import {FakeCameraView} from './FakeCameraView';
import {fakeImagePicker} from './fakeImagePicker';
import {fakeSecretStore} from './fakeSecretStore';
import {simulateSystemCall} from './simulateSystemCall';

const FAKE_WEATHER = {tempC: 18, sky: 'clear', windDirDeg: 270, windKt: 8};

export async function createPreviewServices(
  keyValueStore: KeyValueStore,
  locationSource: LocationSource,
): Promise<Services> {
  return {
    CameraView: FakeCameraView,
    clock: systemClock,
    config: {
      packBaseUrl: `${location.origin}/packs`,
      supportEmail: 'support@example.com',
    },
    device: {
      get isTablet() {
        return Math.min(innerWidth, innerHeight) >= LARGE_WINDOW_MIN_SIZE;
      },
      appVersion: version,
      watchBattery(onChange) {
        const reportStatus = () => {
          const {batteryPercent, isUnplugged} = getPreviewSettings();
          onChange({levelPercent: batteryPercent, isUnplugged});
        };
        reportStatus();
        return subscribeToPreviewSettings(reportStatus);
      },
    },
    fileStore: await createFakeFileStore(),
    imagePicker: fakeImagePicker,
    keyValueStore,
    locationSource,
    permissions: {
      checkLocation: async () => getPreviewSettings().locationPermission,
      requestLocation: async () => getPreviewSettings().locationPermission,
      async requestCamera() {
        const {camera} = getPreviewSettings();
        return camera === 'no_hardware' ? 'granted' : camera;
      },
      openAppSettings: async () => logActivity('Opened the app settings'),
      openLocationSettings: async () =>
        logActivity('Opened the location settings'),
    },
    screenControl: {
      setKeepAwake: isEnabled => logActivity(`Keep awake: ${isEnabled}`),
      setBrightness: async levelPercent =>
        logActivity(`Brightness: ${levelPercent}%`),
      restoreBrightness: async () => logActivity('Brightness restored'),
    },
    secretStore: fakeSecretStore,
    sharing: {
      async shareText(title, text) {
        await simulateSystemCall('shareText');
        logActivity(`Shared “${title}”: ${text}`);
      },
      async composeMail(address, subject) {
        await simulateSystemCall('composeMail');
        logActivity(`Mail to ${address}: ${subject}`);
      },
    },
    speaker: createFakeSpeaker(),
    weatherSource: {
      getReport: async () =>
        getPreviewSettings().network === 'offline' ? null : FAKE_WEATHER,
    },
  };
}
