import {GPS_ACCESS_CHECK_INTERVAL_MS} from '@/features/flight/getGpsStatus';

import {seedActiveFlight} from '../../test/factories/flights';
import {createFakeServices} from '../../test/fakes/createFakeServices';
import {advanceTime, renderApp} from '../../test/renderApp';

async function openDisplay(services = createFakeServices()) {
  seedActiveFlight(services, {pageLock: 'info'});
  return renderApp(services);
}

it('restarts the watch when a revoked permission returns', async () => {
  const {permissions, locationSource} = await openDisplay();

  permissions.checkLocation.mockResolvedValue('blocked');
  await advanceTime(GPS_ACCESS_CHECK_INTERVAL_MS);
  expect(locationSource.listeners.size).toBe(0);

  permissions.checkLocation.mockResolvedValue('granted');
  await advanceTime(GPS_ACCESS_CHECK_INTERVAL_MS);
  expect(locationSource.listeners.size).toBe(1);
});

it('restarts the watch when location services are switched on', async () => {
  const services = createFakeServices();
  services.locationSource.availability = 'services_off';
  await openDisplay(services);
  const watchFixes = jest.spyOn(services.locationSource, 'watchFixes');

  services.locationSource.availability = 'available';
  await advanceTime(GPS_ACCESS_CHECK_INTERVAL_MS);

  expect(watchFixes).toHaveBeenCalledTimes(1);
});

it('keeps watching when the permission check fails', async () => {
  const services = createFakeServices();
  services.permissions.checkLocation.mockRejectedValue(new Error('failed'));

  await openDisplay(services);

  expect(services.locationSource.listeners.size).toBe(1);
});
