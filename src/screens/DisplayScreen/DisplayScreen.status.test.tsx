import {act, screen} from '@testing-library/react-native';

import {MINUTE_MS, SECOND_MS} from '@/constants/time';

import {emitFix} from '../../../test/emitFixes';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {advanceTime, pressButton, restartApp} from '../../../test/renderApp';
import {renderDisplay} from '../../../test/renderDisplay';

it('shows the gesture hint when a flight starts', async () => {
  await renderDisplay();
  expect(screen.getByText(/Touch and hold/)).toBeOnTheScreen();
});

it('omits the gesture hint after a restart in flight', async () => {
  const services = await renderDisplay();
  await advanceTime(10 * SECOND_MS);
  await restartApp(services);
  expect(screen.queryByText(/Touch and hold/)).toBeNull();
});

it('reports that GPS is being acquired before the first fix', async () => {
  await renderDisplay();
  expect(screen.getByText('Finding our position…')).toBeOnTheScreen();
});

it.each([
  [100, 0],
  [101, 1],
])(
  'at an accuracy of %i m shows %i weak GPS banners',
  async (hAccM, expectedCount) => {
    await emitFix(await renderDisplay(), {hAccM});
    expect(screen.queryAllByText('Weak GPS – move near a window')).toHaveLength(
      expectedCount,
    );
  },
);

it('explains flight mode after 60 s without a fix', async () => {
  await renderDisplay();
  await advanceTime(MINUTE_MS + SECOND_MS);
  expect(
    screen.getByText(/system maps app can wake the GPS/),
  ).toBeOnTheScreen();
});

it('shows the age of the last fix during an outage', async () => {
  await emitFix(await renderDisplay());
  await advanceTime(2 * MINUTE_MS + SECOND_MS);
  expect(screen.getByText(/last position 2 min ago/)).toBeOnTheScreen();
});

it('clears the outage banner with the next fix', async () => {
  const services = await renderDisplay();
  await advanceTime(2 * MINUTE_MS);
  await emitFix(services);
  expect(screen.queryByText(/GPS signal/)).toBeNull();
});

it('reports missing GPS hardware at once', async () => {
  const services = createFakeServices();
  services.locationSource.availability = 'no_hardware';
  await renderDisplay({}, services);
  expect(screen.getByText(/needs built-in GPS/)).toBeOnTheScreen();
});

it('links to the location settings when location services are off', async () => {
  const services = createFakeServices();
  services.locationSource.availability = 'services_off';
  await renderDisplay({}, services);
  await pressButton('Open Settings');
  expect(services.permissions.openLocationSettings).toHaveBeenCalled();
});

it.each(['denied', 'blocked', 'approximate'])(
  'links to the app settings when the permission becomes %s in flight',
  async status => {
    const services = await renderDisplay();
    services.permissions.checkLocation.mockResolvedValue(status);
    await advanceTime(10 * SECOND_MS);
    await pressButton('Open Settings');
    expect(services.permissions.openAppSettings).toHaveBeenCalled();
  },
);

it.each([
  [{levelPercent: 21, isUnplugged: true}, 0],
  [{levelPercent: 20, isUnplugged: true}, 1],
  [{levelPercent: 20, isUnplugged: false}, 0],
])(
  'for the battery status %j shows %i warnings',
  async (battery, expectedCount) => {
    const {device} = await renderDisplay();
    await act(async () => device.setBattery(battery));
    expect(screen.queryAllByText('Connect a charger.')).toHaveLength(
      expectedCount,
    );
  },
);
