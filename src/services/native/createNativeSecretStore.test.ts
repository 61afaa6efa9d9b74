import {setItem} from 'react-native-sensitive-info';

import {FakeKeyValueStore} from '../../../test/fakes/FakeKeyValueStore';
import {createNativeSecretStore} from './createNativeSecretStore';

const mockKeychain = new Map();

jest.mock('react-native-sensitive-info', () => ({
  getItem: async key => mockKeychain.get(key) ?? null,
  setItem: jest.fn(async (key, value) => mockKeychain.set(key, {key, value})),
  deleteItem: async key => mockKeychain.delete(key),
}));

async function createStoreWithSecret() {
  const store = createNativeSecretStore(new FakeKeyValueStore());
  await store.setSecret('pinHash', 'hash');
  return store;
}

it('reads the value of a stored secret', async () => {
  const store = await createStoreWithSecret();

  expect(await store.getSecret('pinHash')).toBe('hash');
});

it('reads null after the secret is removed', async () => {
  const store = await createStoreWithSecret();

  await store.removeSecret('pinHash');

  expect(await store.getSecret('pinHash')).toBeNull();
});

it('ignores a keychain entry from an earlier installation', async () => {
  await createStoreWithSecret();

  const reinstalledStore = createNativeSecretStore(new FakeKeyValueStore());

  expect(await reinstalledStore.getSecret('pinHash')).toBeNull();
});

it('stores a secret without a biometric prompt', async () => {
  await createStoreWithSecret();

  expect(setItem.mock.lastCall[2].accessControl).toBe('none');
});
