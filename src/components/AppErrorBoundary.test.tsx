import {screen} from '@testing-library/react-native';

import {getCurrentPageName, longPressDisplay} from '../../test/displayActions';
import {pressButton, renderApp} from '../../test/renderApp';
import {renderDisplay} from '../../test/renderDisplay';

jest.mock('@/screens/SettingsScreen', () => ({
  SettingsScreen() {
    throw new Error('render failure');
  },
}));

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

it('offers a way back to Home when a screen fails to render', async () => {
  await renderApp();
  await pressButton(/^Settings/);
  await pressButton('Reopen Cabin Atlas');
  expect(
    screen.getByRole('button', {name: 'Download a map'}),
  ).toBeOnTheScreen();
});

it('reopens an active flight in Display Mode', async () => {
  await renderDisplay({pageLock: 'info'});
  await longPressDisplay();
  await pressButton('Leave display');
  await pressButton(/^Settings/);
  await pressButton('Reopen Cabin Atlas');
  expect(getCurrentPageName()).toBe('Flight Info');
});
