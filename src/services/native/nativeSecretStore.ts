import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';

import type {SecretStore} from '../SecretStore';

/** The default access control shows a biometric prompt. */
const OPTIONS = {service: 'app.cabinatlas', accessControl: 'none'} as const;

export const nativeSecretStore: SecretStore = {
  async getSecret(key) {
    return (await getItem(key, OPTIONS))?.value ?? null;
  },
  async setSecret(key, value) {
    await setItem(key, value, OPTIONS);
  },
  async removeSecret(key) {
    await deleteItem(key, OPTIONS);
  },
};
