import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';

const POSTER_RENDER_DELAY_MS = 2500;
const DATABASE_URL = /assets\/airports\/airports\.json/;
const LONGEST_NAME =
  'Lakeside Estate Private Landing Strip and Northern Heliports';
const LONGEST_CITY =
  'Saint-Remy-en-Bouzemont-Saint-Genest-et-Isson near the lakes';

defineScenario(
  'airport search',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.downloadRegion('Europe');
    await app.loadSampleData();
    await app.pressButton(/^Airports/);
    await app.waitForText('Your airfields');
    await captureState('airports-list');
    await app.enterText('Search airports', 'qqqq');
    await captureState('airports-no_results');
    await app.enterText('Search airports', 'saint');
    const listFooter = app.getButton('Add your own airfield');
    await captureState('airports-truncated', {
      scrollTarget: listFooter,
      // The footer moves once the last rows are measured.
      prepare: async () => {
        await app.waitForText('Albert Whitted');
        await listFooter.scrollIntoViewIfNeeded();
      },
    });
    await app.enterText('Search airports', 'london');
    await captureState('airports-results', {
      renderDelayMs: POSTER_RENDER_DELAY_MS,
    });
    await app.enterText('Search airports', 'geneva');
    await app.pressButton(/LSGG/);
    await captureState('airport-built_in', {
      renderDelayMs: POSTER_RENDER_DELAY_MS,
    });
  },
);

defineScenario(
  'an airport without a map',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.pressButton(/^Airports/);
    await app.pressButton(/LEBL/);
    await captureState('airport-no_map', {
      renderDelayMs: POSTER_RENDER_DELAY_MS,
    });
  },
);

defineScenario(
  'the airport database',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    let databaseRoute;
    await app.page.route(DATABASE_URL, route => {
      databaseRoute = route;
    });
    await app.pressButton(/^Airports/);
    await captureState('airports-loading');
    await databaseRoute.fulfill({contentType: 'text/javascript', body: ''});
    await app.waitForText('Airports couldn’t be loaded');
    await captureState('airports-load_failed');
  },
);

defineScenario(
  'a custom airfield with the longest names',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.downloadRegion('Europe');
    await app.pressButton('Back');
    await app.pressButton(/^Airports/);
    await app.pressButton('Add airfield');
    await app.enterText('Name', LONGEST_NAME);
    await app.enterText('City (optional)', LONGEST_CITY);
    await app.enterText('ICAO / ident (optional)', 'ZZ01');
    await app.enterText('Latitude', '46.9, 8.2');
    await app.pressButton('Save');
    await app.waitForText('Your airfields');

    await app.page.reload();
    await app.setDevice({playbackRate: 0});
    await app.pressButton('Start Flight');
    await app.chooseRoute('EGLF', 'ZZ01');
    await captureState('flight_setup-longest_names');
    await app.pressButton('Start');
    await app.waitForText(/^Touch and hold/);
    await app.longPressDisplay();
    await app.pressButton('Leave display');

    await app.pressButton(/^Airports/);
    await app.waitForText('Recent');
    await captureState('airports-recent');
    await app.pressButton(/ZZ01/);
    await captureState('airport-longest_names');
    await app.pressButton('Delete');
    await captureState('airport-delete_refused');
  },
);

defineScenario('an arrival photo', ['tablet'], async (app, captureState) => {
  await app.downloadRegion('Europe');
  await app.loadSampleData();
  await app.pressButton(/^Airports/);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose photo');
  await (await fileChooser).setFiles('src/assets/regions/europe.jpg');
  await captureState('airport-photo', {
    scrollTarget: app.getButton('Remove photo'),
  });
  await app.pressButton('Remove photo');
  await captureState('airport-remove_photo');
});
