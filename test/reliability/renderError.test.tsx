import {screen} from '@testing-library/react-native';

import {pressButton, renderApp} from '../renderApp';

jest.mock('@/screens/SettingsScreen', () => ({
  SettingsScreen() {
    throw new Error('Simulated render error');
  },
}));

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp();
  await pressButton(/^Settings/);
});

it('replaces a screen that throws with an error message', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('reopens on Home', async () => {
  await pressButton('Reopen Cabin Atlas');
  expect(screen.getByText('Download a map')).toBeOnTheScreen();
});
