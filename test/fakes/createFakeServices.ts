import {systemClock} from '@/services/Clock';

import {FakeCameraView} from './FakeCameraView';
import {FakeDevice} from './FakeDevice';
import {FakeFileStore} from './FakeFileStore';
import {FakeKeyValueStore} from './FakeKeyValueStore';
import {FakeLocationSource} from './FakeLocationSource';
import {FakeSpeaker} from './FakeSpeaker';

/** `fetch` rejects this scheme without opening a socket, so the default device is offline. */
const UNREACHABLE_PACK_BASE_URL = 'offline://packs';

/** The clock is the system's, so Jest's fake timers control it. */
export function createFakeServices({isTablet = false, ...overrides} = {}) {
  const secrets = new Map();
  return {
    CameraView: FakeCameraView,
    clock: systemClock,
    config: {
      packBaseUrl: UNREACHABLE_PACK_BASE_URL,
      supportEmail: 'support@example.com',
    },
    device: Object.assign(new FakeDevice(), {isTablet}),
    fileStore: new FakeFileStore(),
    imagePicker: {pickImage: jest.fn(async () => 'file:///cache/picked.jpg')},
    keyValueStore: new FakeKeyValueStore(),
    locationSource: new FakeLocationSource(),
    permissions: {
      checkLocation: jest.fn(async () => 'granted'),
      requestLocation: jest.fn(async () => 'granted'),
      requestCamera: jest.fn(async () => 'granted'),
      openAppSettings: jest.fn(async () => {}),
      openLocationSettings: jest.fn(async () => {}),
    },
    screenControl: {
      setKeepAwake: jest.fn(),
      setBrightness: jest.fn(async () => {}),
      restoreBrightness: jest.fn(async () => {}),
    },
    secretStore: {
      secrets,
      getSecret: async key => secrets.get(key) ?? null,
      setSecret: async (key, value) => void secrets.set(key, value),
      removeSecret: async key => void secrets.delete(key),
    },
    sharing: {
      shareText: jest.fn(async () => {}),
      composeMail: jest.fn(async () => {}),
    },
    speaker: new FakeSpeaker(),
    weatherSource: {getReport: jest.fn(async () => null)},
    ...overrides,
  };
}
