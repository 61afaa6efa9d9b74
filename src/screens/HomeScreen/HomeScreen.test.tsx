import {screen} from '@testing-library/react-native';

import {
  getCurrentPageName,
  longPressDisplay,
} from '../../../test/displayActions';
import {
  seedActiveFlight,
  seedPastFlight,
} from '../../../test/factories/flights';
import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {pressButton, renderApp} from '../../../test/renderApp';
import {setWindowSize} from '../../../test/setWindowSize';

let services;

beforeEach(() => {
  services = createFakeServices();
});

function queryButton(name) {
  return screen.queryByRole('button', {name});
}

it('shows the active region and the free storage', async () => {
  seedInstalledRegion(services, {regionId: 'asia'});
  await renderApp(services);
  expect(
    await screen.findByRole('button', {name: 'Ready offline · 40.0 GB free'}),
  ).toHaveTextContent(/^Asia/);
});

it('shows the date and route of the last flight', async () => {
  seedPastFlight(services);
  await renderApp(services);
  expect(screen.getByText('Last flight · 31 May')).toBeOnTheScreen();
  expect(screen.getByLabelText('London to Rome')).toBeOnTheScreen();
});

it('Fly return opens Flight Setup with the last route reversed', async () => {
  seedPastFlight(services);
  await renderApp(services);
  await pressButton('Fly return');
  expect(queryButton(/^From/)).toHaveTextContent(/LIRA/);
  expect(queryButton(/^To\b/)).toHaveTextContent(/EGLF/);
});

it('keeps past flights reachable without a map', async () => {
  seedPastFlight(services);
  await renderApp(services);
  expect(queryButton('Download a map')).toBeOnTheScreen();
  expect(queryButton('Flights')).toBeOnTheScreen();
});

it('asks for a download when the pack file is missing', async () => {
  services.fileStore.files.delete(seedInstalledRegion(services).filePath);
  await renderApp(services);
  expect(screen.getByText(/Map file damaged/)).toBeOnTheScreen();
  expect(queryButton('Download a map')).toBeOnTheScreen();
});

it.each([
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

describe('with an active flight', () => {
  beforeEach(async () => {
    seedPastFlight(services);
    seedActiveFlight(services, {pageLock: 'info'});
    await renderApp(services);
    await longPressDisplay();
    await pressButton('Leave display');
  });

  it('offers no second flight', () => {
    expect(queryButton(/Start Flight|Fly return/)).toBeNull();
  });

  it('offers no second flight through Regions', async () => {
    await pressButton(/^Regions/);
    expect(queryButton('Continue without a map')).toBeNull();
  });

  it('resumes the display', async () => {
    await pressButton('Resume display');
    expect(getCurrentPageName()).toBe('Flight Info');
  });

  it('keeps the flight when ending it is not confirmed', async () => {
    await pressButton('End flight');
    await pressButton('Keep flying');
    expect(queryButton('Resume display')).toBeOnTheScreen();
  });

  it('keeps the confirmation open through a rotation', async () => {
    await pressButton('End flight');
    await setWindowSize(844, 390);
    await setWindowSize(390, 844);
    expect(queryButton('End now')).toBeOnTheScreen();
  });

  it('ends the flight after confirmation', async () => {
    await pressButton('End flight');
    await pressButton('End now');
    expect(screen.getByText('Last flight · 1 June')).toBeOnTheScreen();
  });
});
