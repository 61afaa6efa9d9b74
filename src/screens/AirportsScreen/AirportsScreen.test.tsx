import {screen} from '@testing-library/react-native';

import {seedCustomAirfield} from '../../../test/factories/airports';
import {seedPastFlight} from '../../../test/factories/flights';
import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {enterText, pressButton, renderApp} from '../../../test/renderApp';
import {setWindowSize} from '../../../test/setWindowSize';

async function openAirports(services = createFakeServices()) {
  await renderApp(services);
  await pressButton(/^Airports/);
}

async function deleteLastDestination() {
  const services = createFakeServices();
  seedInstalledRegion(services);
  seedPastFlight(services, {destination: seedCustomAirfield(services)});
  await openAirports(services);
  await pressButton(/^Meadow Strip/);
  await pressButton('Delete');
  await pressButton('Delete airfield');
}

describe.each([
  ['one column', {width: 390, height: 844}],
  ['two columns', {width: 1194, height: 834}],
])('in %s', (_, {width, height}) => {
  beforeEach(() => setWindowSize(width, height));

  it('shows the details of a search result', async () => {
    await openAirports();
    await enterText('Search airports', 'st moritz');
    await pressButton(/^Samedan/);
    expect(screen.getByRole('heading', {name: 'Samedan'})).toBeOnTheScreen();
    expect(screen.getByText('5,600 ft')).toBeOnTheScreen();
  });

  it('opens a built-in airport read-only', async () => {
    await openAirports();
    await enterText('Search airports', 'EGLF');
    await pressButton(/^Farnborough/);
    expect(screen.getByText('Built-in')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^(Edit|Delete)$/})).toBeNull();
  });

  it('offers to add an airfield when nothing matches', async () => {
    await openAirports();
    await enterText('Search airports', 'qqqq');
    await pressButton('Add your own airfield');
    expect(
      screen.getByRole('heading', {name: 'Add airfield'}),
    ).toBeOnTheScreen();
  });

  it('removes a deleted airfield from the list', async () => {
    await deleteLastDestination();
    expect(screen.getByText('Major airports')).toBeOnTheScreen();
    expect(screen.queryByText('Meadow Strip')).toBeNull();
  });

  it('keeps a past flight readable after its airfield is deleted', async () => {
    await deleteLastDestination();
    await pressButton('Back');
    await pressButton(/^Flights/);
    expect(
      await screen.findByRole('button', {name: /Neuenkirch/}),
    ).toBeOnTheScreen();
  });
});

describe('the details beside the list', () => {
  beforeEach(() => setWindowSize(1194, 834));

  it('show the first result of a new query', async () => {
    await openAirports();
    await enterText('Search airports', 'EGLF');
    await pressButton(/^Farnborough/);
    await enterText('Search airports', 'LSZS');
    expect(screen.getByRole('heading', {name: 'Samedan'})).toBeOnTheScreen();
  });

  it('show no airport when nothing matches', async () => {
    await openAirports();
    await enterText('Search airports', 'qqqq');
    expect(screen.queryByText('Elevation')).toBeNull();
  });
});

it('keeps the query when the phone is rotated', async () => {
  await setWindowSize(390, 844);
  await openAirports();
  await enterText('Search airports', 'zurich');
  await setWindowSize(844, 390);
  expect(screen.getByLabelText('Search airports')).toHaveDisplayValue('zurich');
});
