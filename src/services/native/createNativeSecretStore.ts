import {deleteItem, getItem, setItem} from 'react-native-sensitive-info';

import type {KeyValueStore} from '../KeyValueStore';
import type {SecretStore} from '../SecretStore';

/** The default access control shows a biometric prompt. */
const OPTIONS = {service: 'app.cabinatlas', accessControl: 'none'} as const;

/**
 * The iOS keychain survives an uninstall and `markerStore` does not, so a
 * secret without a marker belongs to an earlier installation and is ignored.
 */
export function createNativeSecretStore(
  markerStore: KeyValueStore,
): SecretStore {
  return {
    async getSecret(key) {
      if (markerStore.getString(key) === undefined) {
        return null;
      }
      return (await getItem(key, OPTIONS))?.value ?? null;
    },
    async setSecret(key, value) {
      await setItem(key, value, OPTIONS);
      markerStore.set(key, 'stored');
    },
    async removeSecret(key) {
      await deleteItem(key, OPTIONS);
    },
  };
}
