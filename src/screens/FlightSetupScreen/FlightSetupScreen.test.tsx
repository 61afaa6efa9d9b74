import {screen} from '@testing-library/react-native';

import {activeFlightAtom} from '@/atoms/flight';
import {createAppStore} from '@/atoms/services';
import {settingsAtom} from '@/atoms/settings';

import {getCurrentPageName} from '../../../test/displayActions';
import {seedPastFlight} from '../../../test/factories/flights';
import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {chooseAirport, chooseRoute} from '../../../test/flightSetupActions';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

async function openFlightSetup() {
  const services = createFakeServices();
  seedInstalledRegion(services);
  await renderApp(services);
  await pressButton('Start Flight');
  return services;
}

/** Opens Flight Setup with the route from Rome to Farnborough, and no map. */
async function openReturnFlight(services = createFakeServices()) {
  seedPastFlight(services, {welcomeEnabled: true});
  await renderApp(services);
  await pressButton('Fly return');
  return services;
}

async function startFlight(services) {
  await pressButton('Start');
  return createAppStore(services).get(activeFlightAtom);
}

describe('route', () => {
  it('reverses the last flight for Fly return', async () => {
    expect(await startFlight(await openReturnFlight())).toMatchObject({
      origin: {ident: 'LIRA'},
      destination: {ident: 'EGLF'},
    });
  });

  it('swaps origin and destination', async () => {
    const services = await openReturnFlight();
    await pressButton('Swap origin and destination');
    expect(await startFlight(services)).toMatchObject({
      origin: {ident: 'EGLF'},
      destination: {ident: 'LIRA'},
    });
  });

  it('asks for a missing destination', async () => {
    await openFlightSetup();
    await chooseAirport('From', 'EGLF');
    await pressButton('Start');
    expect(screen.getByText(/^Choose where the flight/)).toBeOnTheScreen();
  });

  it('refuses the same airport at both ends', async () => {
    const services = await openFlightSetup();
    await chooseRoute('EGLF', 'EGLF');
    expect(
      screen.getByText('Origin and destination must differ.'),
    ).toBeOnTheScreen();
    expect(await startFlight(services)).toBeNull();
  });

  it('takes an airfield that is added from the search', async () => {
    await openFlightSetup();
    await pressButton(/^From/);
    await enterText('Search airports', 'Chalet Helipad');
    await pressButton('Add your own airfield');
    await enterText('Latitude', '47.1, 8.2');
    await pressButton('Save');
    expect(
      screen.getByRole('button', {name: 'From: Chalet Helipad'}),
    ).toBeOnTheScreen();
  });

  it('shows the distance in the chosen unit', async () => {
    await openFlightSetup();
    await chooseRoute('EGLF', 'LIRA');
    await pressControl('radio', 'km');
    expect(
      screen.getByText('1,464 km, all inside your Europe map'),
    ).toBeOnTheScreen();
  });

  it('warns when the route leaves the installed map', async () => {
    await openFlightSetup();
    await chooseRoute('EGLF', 'KTEB');
    expect(
      screen.getByText(/partly outside your Europe map/),
    ).toBeOnTheScreen();
  });

  it('keeps the route during a visit to Regions', async () => {
    await openFlightSetup();
    await chooseRoute('EGLF', 'KTEB');
    await pressButton('Open Regions');
    await pressButton('Start Flight');
    expect(
      screen.getByRole('button', {name: 'To: Teterboro KTEB'}),
    ).toBeOnTheScreen();
  });

  it('warns when no map is installed', async () => {
    await openReturnFlight();
    expect(screen.getByText('791 NM, with no map installed')).toBeOnTheScreen();
  });
});

describe('options', () => {
  it('starts the flight with the chosen aircraft, page lock and units', async () => {
    const services = await openReturnFlight();
    await pressControl('radio', 'Airline');
    await pressControl('radio', 'Info');
    await pressControl('radio', 'mph');
    expect(await startFlight(services)).toMatchObject({
      icon: 'airline',
      pageLock: 'info',
      units: {speedUnit: 'mph'},
    });
  });

  it('defaults the cruise altitude by aircraft', async () => {
    await openFlightSetup();
    await pressControl('radio', 'Helicopter');
    expect(screen.getByLabelText('Cruise altitude')).toHaveDisplayValue(
      '2,000',
    );
  });

  it('converts the cruise altitude when its unit changes', async () => {
    await openFlightSetup();
    await pressControl('radio', 'm');
    expect(screen.getByLabelText('Cruise altitude')).toHaveDisplayValue(
      '12,500',
    );
  });

  it('starts the flight with a typed flight level', async () => {
    const services = await openReturnFlight();
    await enterText('Cruise altitude', 'FL450');
    expect((await startFlight(services)).cruiseAltFt).toBe(45_000);
  });

  it('shows the altitude that a flight level was read as', async () => {
    await openReturnFlight();
    await enterText('Cruise altitude', '510');
    expect(screen.getByText('51,000 ft')).toBeOnTheScreen();
  });

  it('explains an invalid cruise altitude', async () => {
    await openReturnFlight();
    await enterText('Cruise altitude', '410,000');
    await pressButton('Start');
    expect(screen.getByText(/^Enter 500 to 60,000 ft/)).toBeOnTheScreen();
  });

  it('speaks a test message', async () => {
    const services = await openFlightSetup();
    await pressButton('Test speaker');
    expect(services.speaker.spokenTexts).toEqual([
      expect.stringContaining('test of the cabin speaker'),
    ]);
  });

  it('stays open with a message when storage is full', async () => {
    const services = await openReturnFlight();
    jest.spyOn(services.keyValueStore, 'set').mockImplementation(() => {
      throw new Error('The store is full');
    });
    await pressButton('Start');
    expect(screen.getByText(/couldn’t start/)).toBeOnTheScreen();
    expect(getCurrentPageName()).toBeNull();
  });
});

describe('Welcome page', () => {
  it('is off on a phone', async () => {
    const services = await openReturnFlight();
    expect(screen.queryByRole('switch', {name: 'Welcome page'})).toBeNull();
    expect((await startFlight(services)).welcomeEnabled).toBe(false);
  });

  it('is off on a tablet when Settings disables it', async () => {
    const services = createFakeServices({isTablet: true});
    createAppStore(services).set(settingsAtom, {welcomeEnabled: false});
    await openReturnFlight(services);
    expect((await startFlight(services)).welcomeEnabled).toBe(false);
  });

  it('can be switched off for one flight', async () => {
    const services = await openReturnFlight(
      createFakeServices({isTablet: true}),
    );
    await pressControl('switch', 'Welcome page');
    expect((await startFlight(services)).welcomeEnabled).toBe(false);
  });

  it('takes the chosen exit trigger', async () => {
    const services = await openReturnFlight(
      createFakeServices({isTablet: true}),
    );
    await pressControl('radio', '5 min');
    expect(await startFlight(services)).toMatchObject({
      state: 'welcome',
      welcomeExit: 'time_5',
    });
  });

  it('shows the weather from a pasted METAR', async () => {
    await openReturnFlight(createFakeServices({isTablet: true}));
    await enterText(
      'Destination METAR (optional)',
      'EGLF 010950Z 27008KT 9999 OVC030 14/09 Q1015',
    );
    await pressButton('Start');
    expect(getCurrentPageName()).toBe('Welcome page');
    expect(await screen.findByText('Overcast')).toBeOnTheScreen();
  });
});
