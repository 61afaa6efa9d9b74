import {ALL_DEVICE_TYPES, defineScenario, MAP_OPTIONS} from './fixtures';

defineScenario(
  'choosing a route',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.downloadRegion('Europe');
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
    await captureState('flight_setup-outside_map', MAP_OPTIONS);
    await app.chooseRoute('EGLF', 'LIRA');
    await captureState('flight_setup-ready');
    await captureState('flight_setup-options', {
      scrollTarget: app.page
        .getByText(/^(Connect AUX|Gives the welcome)/)
        .last(),
    });
    await captureState('flight_setup-speaker_test', {
      scrollTarget: app.page.getByText(/^Connect AUX/),
      prepare: () => app.pressButton('Test speaker'),
    });
  },
);

defineScenario(
  'a refused start',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    const pressStart = () => app.pressButton('Start');
    await app.downloadRegion('Europe');
    await app.pressButton('Start Flight');
    await captureState('flight_setup-required_fields', {prepare: pressStart});
    await app.chooseRoute('EGLF', 'LIRA');
    for (const locationPermission of ['denied', 'blocked', 'approximate']) {
      await app.setDevice({locationPermission});
      await pressStart();
      await captureState(`flight_setup-permission_${locationPermission}`);
      await app.pressButton('Cancel');
    }

    await app.enterText('Cruise altitude', '410,000');
    await pressStart();
    await captureState('flight_setup-invalid_altitude', {
      scrollTarget: app.page.getByText(/^Enter 500/),
    });
    await app.enterText('Cruise altitude', 'FL410');
    await app.setDevice({locationPermission: 'granted', storage: 'full'});
    await captureState('flight_setup-start_failed', {prepare: pressStart});
  },
);

defineScenario(
  'a flight without a map',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.loadSampleData();
    await app.pressButton('Fly return');
    await captureState('flight_setup-no_map');
  },
);

defineScenario('a destination METAR', ['tablet'], async (app, captureState) => {
  const metarLabel = 'Destination METAR (optional)';
  await app.setTime('2027-06-21T10:30:00Z');
  await app.downloadRegion('Europe');
  await app.pressButton('Start Flight');
  await app.chooseRoute('EGLF', 'LIRA');

  await app.enterText(
    metarLabel,
    'LIRA 211020Z 24012KT 9999 FEW030 27/16 Q1015',
  );
  await captureState('flight_setup-metar', {
    scrollTarget: app.page.getByText(/^Observed at/),
  });
  await app.enterText(metarLabel, 'EGLF 211020Z 24012KT CAVOK 19/11 Q1018');
  await captureState('flight_setup-metar_error', {
    scrollTarget: app.page.getByText(/^That METAR is for/),
  });
  await app.page.getByRole('switch', {name: 'Welcome page'}).click();
  await captureState('flight_setup-welcome_off');
});
