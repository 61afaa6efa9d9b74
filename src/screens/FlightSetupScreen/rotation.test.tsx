import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {enterText, pressButton, renderApp} from '../../../test/renderApp';

const LANDSCAPE_WINDOW = {width: 1194, height: 834, scale: 2, fontScale: 1};
const PORTRAIT_WINDOW = {...LANDSCAPE_WINDOW, width: 834, height: 1194};

async function openFlightSetup() {
  const services = createFakeServices({isTablet: true});
  seedInstalledRegion(services);
  Dimensions.set({window: LANDSCAPE_WINDOW});
  await renderApp(services);
  await pressButton('Start Flight');
  return services;
}

async function rotateTablet() {
  await act(async () => Dimensions.set({window: PORTRAIT_WINDOW}));
}

it.each(['Cruise altitude', 'Destination METAR (optional)'])(
  'does not remount the %s input, which would close the keyboard',
  async label => {
    await openFlightSetup();
    const input = screen.getByLabelText(label);
    await rotateTablet();
    expect(input).toBeOnTheScreen();
  },
);

it('keeps the query of an open airport picker', async () => {
  await openFlightSetup();
  await pressButton(/^From/);
  await enterText('Search airports', 'zurich');
  await rotateTablet();
  expect(screen.getByLabelText('Search airports')).toHaveDisplayValue('zurich');
});

it('continues the speaker test', async () => {
  const services = await openFlightSetup();
  services.speaker.speak.mockReturnValue(new Promise(() => {}));
  await pressButton('Test speaker');
  await rotateTablet();
  expect(screen.getByRole('button', {name: 'Stop test'})).toBeOnTheScreen();
});
