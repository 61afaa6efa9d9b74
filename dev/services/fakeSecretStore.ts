import type {SecretStore} from '@/services/SecretStore';

import {simulateSystemCall} from './simulateSystemCall';

const KEY_PREFIX = 'secret/';

export const fakeSecretStore: SecretStore = {
  async getSecret(key) {
    await simulateSystemCall('getSecret');
    return localStorage.getItem(KEY_PREFIX + key);
  },
  async setSecret(key, value) {
    await simulateSystemCall('setSecret');
    localStorage.setItem(KEY_PREFIX + key, value);
  },
  async removeSecret(key) {
    await simulateSystemCall('removeSecret');
    localStorage.removeItem(KEY_PREFIX + key);
  },
};
