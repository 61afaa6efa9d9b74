import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';

const PIN = '2580';
const MAP_RENDER_DELAY_MS = 4000;

defineScenario(
  'a flight from London to Rome',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.setTime('2027-06-21T10:20:00Z');
    await app.downloadRegion('Europe');
    await app.startPausedFlight('EGLF', 'LIRA');
    await app.lockPage('Info');
    await captureState('display-on_ground');
    await app.seekFlight(58);
    await app.lockPage('Far');
    await captureState('display-route', {renderDelayMs: MAP_RENDER_DELAY_MS});
    await app.lockPage('Close');
    await captureState('display-close', {renderDelayMs: MAP_RENDER_DELAY_MS});
    await app.lockPage('Info');
    await captureState('display-info');

    await app.longPressDisplay();
    await app.chooseOption('Auto');
    await captureState('display-menu');
    await app.pressButton(/^Change destination/);
    await captureState('display-change_destination');
    await app.pressButton('Close');

    await app.seekFlight(100);
    await app.waitForDisplayPage('Arrival summary');
    await captureState('display-arrived', {renderDelayMs: MAP_RENDER_DELAY_MS});
    await app.longPressDisplay();
    await app.pressButton('End flight');
    await captureState('display-end_flight');
    await app.pressButton('Cancel');
    await app.pressButton('Leave display');
    await captureState('home-active_flight');
  },
);

defineScenario(
  'a long flight into the night',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.setTime('2027-03-20T16:30:00Z');
    await app.downloadRegion('Europe');
    await app.startPausedFlight('KTEB', 'EGLF');
    await app.seekFlight(45);
    await app.lockPage('Far');
    await captureState('display-globe', {renderDelayMs: MAP_RENDER_DELAY_MS});
  },
);

defineScenario(
  'a flight at dusk',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.setTime('2027-03-20T17:20:00Z');
    await app.downloadRegion('Europe');
    await app.startPausedFlight('LPPT', 'LGAV');
    await app.seekFlight(35);
    await app.lockPage('Far');
    await captureState('display-night', {renderDelayMs: MAP_RENDER_DELAY_MS});
  },
);

defineScenario(
  'GPS and battery faults without a map',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.setDevice({gps: 'no_signal', playbackRate: 0});
    await app.pressButton('Download a map');
    await app.pressButton('Continue without a map');
    await app.chooseRoute('LEST', 'EDSB');
    await app.chooseOption('Single engine');
    await app.pressButton('Start');
    await captureState('display-acquiring');

    await app.setDevice({gps: 'available'});
    await app.seekFlight(40);
    await app.lockPage('Far');
    await captureState('display-no_map');
    await app.setDevice({gps: 'weak'});
    await app.lockPage('Close');
    await captureState('display-weak_gps');
    await app.setDevice({gps: 'services_off'});
    await app.waitForText('Location services are off');
    await captureState('display-location_off');
    await app.setDevice({gps: 'available', locationPermission: 'approximate'});
    await app.waitForText('Precise location is needed');
    await captureState('display-approximate_location');
    await app.setDevice({gps: 'no_hardware', locationPermission: 'granted'});
    await app.waitForText(/needs built-in GPS/);
    await captureState('display-no_hardware');

    await app.setDevice({
      gps: 'no_signal',
      batteryPercent: 20,
      isUnplugged: true,
    });
    await app.lockPage('Info');
    await app.waitForText(/^No GPS signal/, 90_000);
    await captureState('display-no_signal_low_battery');
  },
);

defineScenario(
  'the longest names and values',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.setDevice({playbackRate: 0});
    await app.pressButton('Download a map');
    await app.pressButton('Continue without a map');
    await app.chooseRoute('SAZS', 'LEST');
    await app.chooseOption('km');
    await app.chooseOption('km/h');
    await app.pressButton('Start');
    await app.seekFlight(2);
    await app.lockPage('Info');
    await captureState('display-info_longest_text');
    await app.lockPage('Close');
    await captureState('display-close_longest_text');
  },
);

defineScenario(
  'the PIN prompt',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.pressButton(/^Settings/);
    await app.pressButton(/^Set PIN/);
    await app.enterPin(PIN);
    await app.enterPin(PIN);
    await app.pressButton('Back');
    await app.downloadRegion('Europe');
    await app.startPausedFlight('LFMN', 'LNMC');
    await app.longPressDisplay();
    await captureState('display-pin');
    await app.enterPin('1111');
    await captureState('display-wrong_pin');
    await app.enterPin('2222');
    await app.enterPin('3333');
    await captureState('display-pin_delay');
  },
);
