import {screen} from '@testing-library/react-native';

import * as airportDatabase from '@/features/airports/airportDatabase';

import {seedPastFlight} from '../../../test/factories/flights';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {pressButton, renderApp} from '../../../test/renderApp';

const loadDatabase = jest.spyOn(airportDatabase, 'loadAirportDatabase');

beforeEach(() => loadDatabase.mockClear());

it('loads no airport data to launch and start a return flight', async () => {
  const services = createFakeServices();
  seedPastFlight(services);
  await renderApp(services);
  await pressButton('Fly return');
  await pressButton('Start');
  expect(loadDatabase).not.toHaveBeenCalled();
});

it('loads the database once for several screens', async () => {
  await renderApp();
  await pressButton('Airports');
  await pressButton('Back');
  await pressButton('Airports');
  await pressButton('Add airfield');
  expect(loadDatabase).toHaveBeenCalledTimes(1);
});

it('shows a loading state until the database is ready', async () => {
  loadDatabase.mockReturnValueOnce(new Promise(() => {}));
  await renderApp();
  await pressButton('Airports');
  expect(screen.getByText('Loading airports…')).toBeOnTheScreen();
});

it('retries a failed load', async () => {
  loadDatabase.mockRejectedValueOnce(new Error('Out of memory'));
  await renderApp();
  await pressButton('Airports');
  await pressButton('Try again');
  expect(await screen.findByText('Major airports')).toBeOnTheScreen();
});
