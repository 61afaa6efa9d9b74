import {ALL_DEVICE_TYPES, defineScenario, MAP_OPTIONS} from './fixtures';

/** The window guide keeps its previous subject for 20 seconds. */
const GUIDE_TIMEOUT_MS = 60_000;

async function startFlightAtTime(app, originIdent, destinationIdent, isoTime) {
  await app.setTime(isoTime);
  await app.downloadRegion('Europe');
  await app.startPausedFlight(originIdent, destinationIdent);
}

defineScenario(
  'a long flight into the night',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await startFlightAtTime(app, 'KTEB', 'EGLF', '2027-03-20T16:30:00Z');
    await app.lockPage('Close');
    await app.seekFlight(28);
    await app.waitForText(/No detailed map/);
    await captureState('display-close_outside_region', MAP_OPTIONS);
    await app.lockPage('Far');
    await app.seekFlight(45);
    await captureState('display-globe', MAP_OPTIONS);
  },
);

defineScenario(
  'a flight over the sea at dusk',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await startFlightAtTime(app, 'LPPT', 'LGAV', '2027-03-20T17:20:00Z');
    await app.lockPage('Far');
    await app.seekFlight(35);
    await captureState('display-night', MAP_OPTIONS);
    await app.lockPage('Close');
    await captureState('display-close_coast', MAP_OPTIONS);
    await app.seekFlight(46);
    await captureState('display-close_sea', MAP_OPTIONS);
  },
);

defineScenario(
  'a helicopter flight within London',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.setTime('2027-06-21T10:20:00Z');
    await app.downloadRegion('Europe');
    await app.setDevice({playbackRate: 0});
    await app.pressButton('Start Flight');
    await app.chooseRoute('EGLW', 'EGLL');
    await app.chooseOption('Helicopter');
    await app.startFlight();
    await app.lockPage('Far');
    await app.seekFlight(40);
    await app.waitForText(/on your right/, GUIDE_TIMEOUT_MS);
    await captureState('display-short_route', MAP_OPTIONS);
    await app.lockPage('Close');
    await captureState('display-close_city', MAP_OPTIONS);
  },
);
