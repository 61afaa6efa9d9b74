import {screen} from '@testing-library/react-native';

import {pressButton, renderApp} from '../../../test/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('About');
});

it('shows the app version', () => {
  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

it('credits the sources whose licence requires it', () => {
  for (const source of [
    '© OpenStreetMap contributors',
    'GeoNames',
    'GSHHG',
    'Inter',
    'Lucide',
  ]) {
    expect(screen.getByText(source)).toBeOnTheScreen();
  }
});
