import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';

/** 60 characters, the limit of the airfield form. */
const LONGEST_NAMES = {
  origin: 'Aéroport International Nice Côte d’Azur, Aviation d’Affaires',
  destination: 'Farnborough International Business Aviation Centre, Apron 12',
};

async function leaveDisplay(app) {
  await app.longPressDisplay();
  await app.pressButton('Leave display');
}

/** Without a city, an airport is shown by its name. */
async function renameLastFlightAirports(page, names) {
  await page.evaluate(airportNames => {
    const key = Object.keys(localStorage)
      .filter(storedKey => storedKey.includes('pastFlight/'))
      .sort()
      .at(-1);
    const record = JSON.parse(localStorage[key]);
    for (const [field, name] of Object.entries(airportNames)) {
      Object.assign(record.data[field], {name, city: '', cityPictureId: null});
    }
    localStorage[key] = JSON.stringify(record);
  }, names);
  await page.reload();
}

defineScenario('past flights', ALL_DEVICE_TYPES, async (app, captureState) => {
  await app.loadSampleData();
  await app.waitForText(/^Last flight/);
  await captureState('home-no_map');
  await app.pressButton(/^Flights/);
  await app.pressButton(/^Nice to London/);
  await captureState('flight_detail-no_map');

  await app.page.reload();
  await app.downloadRegion('Europe');
  await app.pressButton('Back');
  await captureState('home-last_flight');
  await app.pressButton(/^Flights/);
  await captureState('flights-list');
  await app.pressButton(/^London to/);
  await captureState('flight_detail-default');
  await app.pressButton('Delete flight');
  await captureState('flight_detail-delete');

  await renameLastFlightAirports(app.page, LONGEST_NAMES);
  await app.waitForText(/^Last flight/);
  await captureState('home-longest_names');
  await app.pressButton(/^Flights/);
  await captureState('flights-longest_names');
  await app.pressButton(/^Aéroport/);
  await captureState('flight_detail-longest_names', {
    scrollTarget: app.getButton('Delete flight'),
  });
});

defineScenario(
  'unfinished flights',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.downloadRegion('Europe');
    await app.pressButton('Back');
    await app.pressButton(/^Flights/);
    await captureState('flights-empty');

    await app.startPausedFlight('LFPB', 'LFPG');
    await leaveDisplay(app);
    await captureState('home-same_city_flight');
    await app.pressButton('End flight');
    await captureState('home-end_flight');
    await app.pressButton('End now');

    await app.startPausedFlight('EGLF', 'LIRA');
    await app.seekFlight(60);
    await leaveDisplay(app);
    await app.pressButton('End flight');
    await app.pressButton('End now');
    await app.pressButton(/^Flights/);
    await captureState('flights-unfinished');
    await app.pressButton(/Ended early/);
    await captureState('flight_detail-ended_early');

    await app.page.reload();
    await app.pressButton(/^Flights/);
    await app.pressButton(/Not flown/);
    await captureState('flight_detail-not_flown');
  },
);
