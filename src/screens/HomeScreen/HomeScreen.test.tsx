import {screen} from '@testing-library/react-native';

import {seedPastFlight} from '../../../test/factories/flights';
import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {pressButton, renderApp} from '../../../test/renderApp';

let services;

beforeEach(() => {
  services = createFakeServices();
});

function queryButton(name) {
  return screen.queryByRole('button', {name});
}

test('shows the active region and the free storage', async () => {
  seedInstalledRegion(services, {regionId: 'asia'});
  await renderApp(services);
  expect(
    await screen.findByRole('button', {name: 'Ready offline · 40.0 GB free'}),
  ).toHaveTextContent(/^Asia/);
});

test('shows the date and route of the last flight', async () => {
  seedPastFlight(services);
  await renderApp(services);
  expect(screen.getByText('Last flight · 31 May')).toBeOnTheScreen();
  expect(screen.getByLabelText('London to Rome')).toBeOnTheScreen();
});

test('Fly return opens Flight Setup with the last route reversed', async () => {
  seedPastFlight(services);
  await renderApp(services);
  await pressButton('Fly return');
  expect(queryButton(/^From/)).toHaveTextContent(/LIRA/);
  expect(queryButton(/^To\b/)).toHaveTextContent(/EGLF/);
});

test('keeps past flights reachable without a map', async () => {
  seedPastFlight(services);
  await renderApp(services);
  expect(queryButton('Download a map')).toBeOnTheScreen();
  expect(queryButton('Flights')).toBeOnTheScreen();
});

test('asks for a download when the pack file is missing', async () => {
  services.fileStore.files.delete(seedInstalledRegion(services).filePath);
  await renderApp(services);
  expect(screen.getByText(/Map file damaged/)).toBeOnTheScreen();
  expect(queryButton('Download a map')).toBeOnTheScreen();
});

test.each([
  ['has Crew and Branding rows on a tablet', true, 2],
  ['has no Crew or Branding row on a phone', false, 0],
])('%s', async (_title, isTablet, expectedRowCount) => {
  services.device.isTablet = isTablet;
  seedInstalledRegion(services);
  await renderApp(services);
  expect(
    screen.queryAllByRole('button', {name: /^(Crew|Branding)/}),
  ).toHaveLength(expectedRowCount);
});
