import {screen} from '@testing-library/react-native';

import {errorLogAtom, logErrorAtom} from '@/atoms/diagnostics';
import {createAppStore} from '@/atoms/services';
import {settingsAtom} from '@/atoms/settings';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {pressButton, pressControl, renderApp} from '../../../test/renderApp';

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function openSettings() {
  await renderApp(services);
  await pressButton('Settings');
}

function readStoredValue(recordAtom) {
  return createAppStore(services).get(recordAtom);
}

function seedErrorLog() {
  const store = createAppStore(services);
  store.set(settingsAtom, {diagnostics: true});
  store.set(logErrorAtom, 'crew.save', new TypeError('at lat=47.1'));
}

it('stores a default unit', async () => {
  await openSettings();
  await pressControl('radio', 'km');
  expect(readStoredValue(settingsAtom).units.distanceUnit).toBe('km');
});

it('stores the dim level', async () => {
  await openSettings();
  await pressControl('radio', '20%');
  expect(readStoredValue(settingsAtom).dimLevelPercent).toBe(20);
});

it.each([
  ['Welcome page', 'welcomeEnabled'],
  ['Crew page', 'crewPageEnabled'],
  ['Arrival picture', 'cityPictureEnabled'],
])('switches off the %s on a tablet', async (name, field) => {
  services.device.isTablet = true;
  await openSettings();
  await pressControl('switch', name);
  expect(readStoredValue(settingsAtom)[field]).toBe(false);
});

it('hides the tablet switches on a phone', async () => {
  await openSettings();
  expect(screen.queryByText('Tablet pages')).toBeNull();
});

describe('diagnostics', () => {
  it('are off by default', async () => {
    await openSettings();
    expect(
      screen.getByRole('switch', {name: 'Send diagnostics'}),
    ).not.toBeChecked();
  });

  it('share each error without its message', async () => {
    seedErrorLog();
    await openSettings();
    await pressButton('Share error log');
    expect(services.sharing.shareText).toHaveBeenCalledWith(
      'Cabin Atlas 1.0.0 error log',
      expect.stringMatching(/\n2027-06-01T10:00:00.000Z crew.save TypeError$/),
    );
  });

  it('clear the log when switched off', async () => {
    seedErrorLog();
    await openSettings();
    await pressControl('switch', 'Send diagnostics');
    expect(readStoredValue(errorLogAtom)).toEqual([]);
  });
});
