import {screen} from '@testing-library/react-native';

import {PIN_HASH_KEY} from '@/atoms/pin';
import {verifyPin} from '@/features/pin/pinHash';

import {enterPin} from '../../../test/displayActions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {pressButton, renderApp} from '../../../test/renderApp';

async function setPinInSettings(firstEntry, secondEntry) {
  const {secretStore} = await renderApp();
  await pressButton(/^Settings/);
  await pressButton(/^Set PIN/);
  await enterPin(firstEntry);
  await enterPin(secondEntry);
  return secretStore.secrets;
}

it('stores the hash of a PIN that is entered twice', async () => {
  const secrets = await setPinInSettings('2580', '2580');
  expect(verifyPin('2580', secrets.get(PIN_HASH_KEY))).toBe(true);
});

it('stores nothing when the two entries differ', async () => {
  const secrets = await setPinInSettings('2580', '2581');
  expect(screen.getByText(/didn’t match/)).toBeOnTheScreen();
  expect(secrets.size).toBe(0);
});

it('ignores letters', async () => {
  expect((await setPinInSettings('abcd', 'abcd')).size).toBe(0);
});

it('replaces the PIN', async () => {
  const secrets = await setPinInSettings('2580', '2580');
  await pressButton(/^Change PIN/);
  await enterPin('1470');
  await enterPin('1470');
  expect(verifyPin('1470', secrets.get(PIN_HASH_KEY))).toBe(true);
});

it('removes the PIN after confirmation', async () => {
  const secrets = await setPinInSettings('2580', '2580');
  await pressButton(/^Remove PIN/);
  await pressButton('Remove');
  expect(secrets.size).toBe(0);
});

it('reports a keychain that cannot be read', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.secretStore, 'getSecret')
    .mockRejectedValue(new Error('Keychain unavailable'));
  await renderApp(services);
  await pressButton(/^Settings/);
  expect(await screen.findByText(/couldn’t be read/)).toBeOnTheScreen();
});
