import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';

defineScenario(
  'the start of a flight before the first fix',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    // At a fixed time the flight has always just started, so each reload repeats the hint.
    await app.page.clock.setFixedTime('2027-06-21T10:20:00Z');
    await app.setDevice({gps: 'no_signal'});
    await app.setUpFlightWithoutMap('EGLF', 'LIRA');
    await app.startFlight();
    await captureState('display-gesture_hint', {
      async prepare() {
        await app.page.reload();
        await app.waitForDisplayPage(/Route view|Welcome page/);
      },
    });
    await app.setTime('2027-06-21T10:20:10Z');
    await app.page.reload();
    await app.waitForText('Finding our position…');
    await app.lockPage('Info');
    await captureState('display-acquiring');
  },
);

defineScenario(
  'GPS and battery faults without a map',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.setTime('2027-06-21T10:20:00Z');
    await app.setUpFlightWithoutMap('LEST', 'EDSB');
    await app.chooseOption('Single engine');
    await app.startFlight();
    await app.seekFlight(40);
    await app.lockPage('Far');
    await captureState('display-no_map');
    await app.setDevice({gps: 'weak'});
    await app.lockPage('Close');
    await captureState('display-weak_gps');
    await app.setDevice({gps: 'services_off'});
    await app.waitForText('Location services are off');
    await captureState('display-location_off');
    await app.setDevice({gps: 'no_hardware'});
    await app.waitForText(/needs built-in GPS/);
    await captureState('display-no_hardware');

    await app.setDevice({
      gps: 'available',
      locationPermission: 'approximate',
      batteryPercent: 20,
      isUnplugged: true,
    });
    await app.waitForText('Precise location is needed');
    await captureState('display-approximate_location_low_battery');

    await app.setDevice({locationPermission: 'granted'});
    await app.lockPage('Info');
    await app.page.getByLabel('GPS accuracy: 8 m').waitFor();
    await app.setDevice({gps: 'no_signal'});
    await app.page.clock.fastForward('02:00');
    await app.waitForText(/^No GPS signal/, 90_000);
    await captureState('display-no_signal_low_battery');
  },
);
