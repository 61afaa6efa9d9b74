import {screen} from '@testing-library/react-native';

import {getCurrentPageName} from '../displayActions';
import {seedInstalledRegion} from '../factories/regions';
import {createFakeServices} from '../fakes/createFakeServices';
import {chooseRoute} from '../flightSetupActions';
import {pressButton, renderApp, restartApp} from '../renderApp';

async function pressStartWithLocationDenied() {
  const services = createFakeServices();
  services.permissions.requestLocation.mockResolvedValue('denied');
  seedInstalledRegion(services);
  await renderApp(services);
  await pressButton('Start Flight');
  await chooseRoute('EGLF', 'LIRA');
  await pressButton('Start');
  return services;
}

it('Start shows the settings prompt instead of Display Mode when location is denied', async () => {
  await pressStartWithLocationDenied();
  expect(screen.getByText('Location access is needed')).toBeOnTheScreen();
  expect(getCurrentPageName()).toBeNull();
});

it('the prompt opens the system settings', async () => {
  const services = await pressStartWithLocationDenied();
  await pressButton('Open Settings');
  expect(services.permissions.openAppSettings).toHaveBeenCalledTimes(1);
});

it('a refused Start stores no active flight', async () => {
  await restartApp(await pressStartWithLocationDenied());
  expect(screen.getByRole('button', {name: 'Start Flight'})).toBeOnTheScreen();
});

it('Start opens Display Mode once the permission has been granted', async () => {
  const services = await pressStartWithLocationDenied();
  await pressButton('Open Settings');
  services.permissions.requestLocation.mockResolvedValue('granted');
  await pressButton('Start');
  expect(getCurrentPageName()).not.toBeNull();
});
