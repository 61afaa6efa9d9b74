import {ALL_DEVICE_TYPES, defineScenario, MAP_OPTIONS} from './fixtures';

const LONGEST_ORIGIN_NAME =
  'Northern Lakeside Estate and Country Club Helicopter Landing';
const LONGEST_DESTINATION_NAME =
  'Regional University Hospital Emergency Department North Roof';
const LONGEST_CITY_NAME =
  'Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson near Champagne';

defineScenario(
  'a flight from London to Rome',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.setTime('2027-06-21T10:20:00Z');
    await app.downloadRegion('Europe');
    await app.startPausedFlight('EGLF', 'LIRA');
    await app.lockPage('Close');
    await captureState('display-close_on_ground', MAP_OPTIONS);
    await app.lockPage('Far');
    await captureState('display-route_on_ground', MAP_OPTIONS);
    await app.lockPage('Info');
    await captureState('display-info_on_ground', MAP_OPTIONS);

    await app.seekFlight(58);
    await captureState('display-info');
    await app.lockPage('Close');
    await captureState('display-close', MAP_OPTIONS);
    await app.lockPage('Far');
    await captureState('display-route', MAP_OPTIONS);

    // A fixed time holds the rotation on its first page.
    await app.page.clock.setFixedTime('2027-06-21T12:20:00Z');
    await app.seekFlight(85);
    await app.lockPage('Auto');
    await captureState('display-auto_rotation', MAP_OPTIONS);

    await app.seekFlight(100);
    await app.waitForDisplayPage('Arrival summary');
    await captureState('display-arrived', MAP_OPTIONS);
    await app.longPressDisplay();
    await app.pressButton('Leave display');
    await captureState('home-active_flight');
  },
);

defineScenario(
  'long city names and the largest values',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.setUpFlightWithoutMap('SAZS', 'LEST');
    await app.chooseOption('km');
    await app.chooseOption('km/h');
    await app.startFlight();
    await app.seekFlight(2);
    await app.lockPage('Info');
    await captureState('display-info_largest_values');
    await app.lockPage('Close');
    await captureState('display-close_largest_values');
  },
);

/** Starts and ends on Airports. */
async function addAirfield(app, ident, name, latitude) {
  await app.pressButton('Add airfield');
  await app.enterText('ICAO / ident (optional)', ident);
  await app.enterText('Name', name);
  await app.enterText('City (optional)', LONGEST_CITY_NAME);
  await app.enterText('Latitude', latitude);
  await app.enterText('Longitude', '4.6');
  await app.pressButton('Save');
}

defineScenario(
  'a hop within one city, with the longest names',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.pressButton(/^Airports/);
    await addAirfield(app, 'ZZ01', LONGEST_ORIGIN_NAME, '47.1');
    await addAirfield(app, 'ZZ02', LONGEST_DESTINATION_NAME, '47.4');
    await app.pressButton('Back');
    await app.setUpFlightWithoutMap('ZZ01', 'ZZ02');
    await app.chooseOption('Helicopter');
    await app.startFlight();
    await app.seekFlight(50);
    await app.lockPage('Info');
    await captureState('display-info_longest_names');
    await app.lockPage('Auto');
    await captureState('display-close_longest_names');

    await app.longPressDisplay();
    await captureState('display-menu_longest_names', {
      scrollTarget: app.getButton(/^Change destination/),
    });
    await app.pressButton(/^Change destination/);
    await captureState('display-change_destination_longest_names');
    await app.pressButton('Close');

    await app.seekFlight(100);
    await app.waitForDisplayPage('Arrival summary');
    await captureState('display-arrived_longest_names');
  },
);
