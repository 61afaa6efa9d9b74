import {screen} from '@testing-library/react-native';

import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {enterText, pressButton, renderApp} from '../../../test/renderApp';
import {setWindowSize} from '../../../test/setWindowSize';

async function openFlightSetup() {
  const services = createFakeServices({isTablet: true});
  seedInstalledRegion(services);
  await setWindowSize(1194, 834);
  await renderApp(services);
  await pressButton('Start Flight');
  return services;
}

async function rotateTablet() {
  await setWindowSize(834, 1194);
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
