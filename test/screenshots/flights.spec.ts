import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';

const GLOBE_RENDER_DELAY_MS = 4000;

defineScenario(
  'flight setup and past flights',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.downloadRegion('Europe');
    await app.pressButton('Back');
    await app.pressButton(/^Flights/);
    await captureState('flights-empty');

    await app.pressButton('Start Flight');
    await captureState('flight_setup-empty');
    await app.pressButton(/^From/);
    await app.waitForText('Major airports');
    await captureState('flight_setup-airport_picker');
    await app.chooseAirport('EGLF');
    await captureState('flight_setup-origin_only');
    await app.chooseRoute('EGLF', 'EGLF');
    await captureState('flight_setup-same_airport');
    await app.chooseRoute('EGLF', 'OMDB');
    await captureState('flight_setup-outside_map', {
      renderDelayMs: GLOBE_RENDER_DELAY_MS,
    });
    await app.chooseRoute('EGLF', 'LIRA');
    await captureState('flight_setup-ready');
    await app.setDevice({locationPermission: 'denied'});
    await app.pressButton('Start');
    await captureState('flight_setup-permission_denied');
    await app.pressButton('Cancel');

    await app.loadSampleData();
    await app.waitForText(/^Last flight/);
    await captureState('home-last_flight');
    await app.pressButton(/^Flights/);
    await captureState('flights-list');
    await app.pressButton(/ to /);
    await captureState('flight_detail-default');
    await app.pressButton('Delete flight');
    await captureState('flight_detail-delete');
  },
);
