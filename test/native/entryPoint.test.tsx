import {renderAsync, screen} from '@testing-library/react-native';
import {AppRegistry, NativeModules} from 'react-native';
import BootSplash from 'react-native-bootsplash';

import {pressButton} from '../renderApp';

jest.mock('../../global.css', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeReactNativeFs'),
);
jest.mock('@mhpdev/react-native-speech', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-config', () => {
  const {readFileSync} = jest.requireActual('node:fs');
  const {parseEnv} = jest.requireActual('node:util');
  return parseEnv(readFileSync('.env.development', 'utf8'));
});
jest.mock('react-native-device-info', () =>
  jest.requireActual(
    'react-native-device-info/jest/react-native-device-info-mock',
  ),
);
// react-native-mmkv then uses its own in-memory store.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-sensitive-info', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

let Root;

beforeAll(() => {
  NativeModules.RNDeviceInfo = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  Root = getComponent();
});

it('mounts the Home screen', async () => {
  await renderAsync(<Root />);

  expect(
    await screen.findByRole('button', {name: 'Download a map'}),
  ).toBeOnTheScreen();
});

it('hides the splash screen after mounting', async () => {
  BootSplash.hide.mockClear();

  await renderAsync(<Root />);

  expect(BootSplash.hide).toHaveBeenCalledTimes(1);
});

it('requests the manifest from the local pack server in a debug build', async () => {
  const {downloadFile} = jest.requireMock('@dr.pogodin/react-native-fs');
  downloadFile.mockReturnValue({
    jobId: 1,
    promise: Promise.resolve({statusCode: 404}),
  });
  await renderAsync(<Root />);

  await pressButton('Download a map');

  expect(downloadFile.mock.lastCall[0].fromUrl).toBe(
    'http://127.0.0.1:5173/packs/manifest.json',
  );
});
