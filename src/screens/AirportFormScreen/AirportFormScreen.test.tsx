import {act, screen, userEvent} from '@testing-library/react-native';

import {customAirportsAtom} from '@/atoms/airports';
import {createAppStore} from '@/atoms/services';
import {HOUR_MS, MINUTE_MS} from '@/constants/time';

import {seedCustomAirfield} from '../../../test/factories/airports';
import {createFix} from '../../../test/factories/flights';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

async function openForm(services = createFakeServices()) {
  await renderApp(services);
  await pressButton(/^Airports/);
  await pressButton('Add airfield');
  await enterText('Name', 'Lake Strip');
  return services;
}

async function saveForm(services) {
  await pressButton('Save');
  return createAppStore(services).get(customAirportsAtom);
}

async function deliverCurrentPosition(services, fixOptions = {}) {
  await pressButton('Use current position');
  const fix = createFix({position: {lat: 47.1, lon: 8.2}, ...fixOptions});
  await act(async () => services.locationSource.emitFix(fix));
}

describe('saving', () => {
  it('lists a saved airfield', async () => {
    const services = await openForm();
    await enterText('Latitude', '47,1');
    await enterText('Longitude', '8.2E');
    await saveForm(services);
    expect(
      await screen.findByRole('button', {name: /^Lake Strip/}),
    ).toBeOnTheScreen();
  });

  it('shows an error instead of saving an invalid latitude', async () => {
    const services = await openForm();
    await enterText('Latitude', '91');
    await enterText('Longitude', '8.2');
    expect(await saveForm(services)).toEqual([]);
    expect(screen.getByText('Latitude runs from −90 to 90.')).toBeOnTheScreen();
  });

  it('replaces an edited airfield', async () => {
    const services = createFakeServices();
    const airfield = seedCustomAirfield(services);
    await renderApp(services);
    await pressButton(/^Airports/);
    await pressButton(/^Meadow Strip/);
    await pressButton('Edit');
    await enterText('Name', 'Upper Meadow');
    expect(await saveForm(services)).toEqual([
      {...airfield, name: 'Upper Meadow'},
    ]);
  });

  it('saves a chosen time zone', async () => {
    const services = await openForm();
    await enterText('Latitude', '47.1, 8.2');
    await pressButton(/^Zurich · UTC/);
    await enterText('Search time zones', 'new york');
    await pressControl('radio', /^New York/);
    expect(await saveForm(services)).toMatchObject([
      {timeZone: 'America/New_York'},
    ]);
  });

  it('keeps the typed text when the save fails', async () => {
    const services = await openForm();
    await enterText('Latitude', '47.1, 8.2');
    jest.spyOn(services.keyValueStore, 'set').mockImplementation(() => {
      throw new Error('The store is full');
    });
    await saveForm(services);
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lake Strip');
  });

  it('asks before discarding typed text', async () => {
    await openForm();
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a pair of coordinates', () => {
  it('fills both fields when pasted', async () => {
    await openForm();
    await enterText('Latitude', '47.1, 8.2');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('47.1');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('8.2');
  });

  it('is read whole when typed key by key', async () => {
    const services = await openForm();
    await userEvent.type(screen.getByLabelText('Latitude'), '47.1, 8.25', {
      skipBlur: true,
    });
    expect(await saveForm(services)).toMatchObject([{lat: 47.1, lon: 8.25}]);
  });
});

describe('Use current position', () => {
  it('fills the position and the elevation', async () => {
    const services = await openForm();
    await deliverCurrentPosition(services, {altitudeFt: 1800});
    expect(await saveForm(services)).toMatchObject([
      {lat: 47.1, lon: 8.2, elevationFt: 1800},
    ]);
  });

  it('stops the receiver after one fix', async () => {
    const services = await openForm();
    await deliverCurrentPosition(services);
    expect(services.locationSource.listeners.size).toBe(0);
  });

  it('stops the receiver on Cancel', async () => {
    const services = await openForm();
    await pressButton('Use current position');
    await pressButton('Cancel');
    expect(services.locationSource.listeners.size).toBe(0);
  });

  it('ignores an inaccurate fix', async () => {
    await deliverCurrentPosition(await openForm(), {hAccM: 900});
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('');
  });

  it('ignores a cached fix', async () => {
    await deliverCurrentPosition(await openForm(), {t: Date.now() - HOUR_MS});
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('');
  });

  it('reports a minute without a fix', async () => {
    await openForm();
    await pressButton('Use current position');
    await advanceTime(MINUTE_MS);
    expect(screen.getByText(/^No accurate GPS position/)).toBeOnTheScreen();
  });

  it('reports a device without GPS', async () => {
    const services = await openForm();
    services.locationSource.availability = 'no_hardware';
    await pressButton('Use current position');
    expect(screen.getByText(/^This device has no GPS/)).toBeOnTheScreen();
  });

  it('links to the settings when location is switched off', async () => {
    const services = await openForm();
    services.locationSource.availability = 'services_off';
    await pressButton('Use current position');
    await pressButton('Open Settings');
    expect(services.permissions.openLocationSettings).toHaveBeenCalled();
  });

  it('shows the settings prompt when location is denied', async () => {
    const services = await openForm();
    services.permissions.requestLocation.mockResolvedValue('denied');
    await pressButton('Use current position');
    expect(screen.getByText('Location access is needed')).toBeOnTheScreen();
  });
});
