import Config from 'react-native-config';

import {readBuildConfig} from './readBuildConfig';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Config.PACK_BASE_URL = 'https://packs.example/v1';
});

it('removes a trailing slash and spaces from PACK_BASE_URL', () => {
  Config.PACK_BASE_URL = 'https://packs.example/v1/ ';

  expect(readBuildConfig().packBaseUrl).toBe('https://packs.example/v1');
});

it('throws when PACK_BASE_URL is missing', () => {
  Config.PACK_BASE_URL = undefined;

  expect(readBuildConfig).toThrow('PACK_BASE_URL');
});

it.each([undefined, ''])('maps SUPPORT_EMAIL=%p to null', value => {
  Config.SUPPORT_EMAIL = value;

  expect(readBuildConfig().supportEmail).toBeNull();
});
