import {defineScenario} from './fixtures';

const MAP_RENDER_DELAY_MS = 3000;
const LONGEST_WELCOME_TEXT =
  'Welcome on board. Make yourself comfortable, and enjoy the view across the Alps.';
const LONGEST_NAME = 'Sample Crew Member With The Longest Name';

defineScenario('crew', ['tablet'], async (app, captureState) => {
  await app.downloadRegion('Europe');
  await app.pressButton('Back');
  await app.pressButton(/^Crew/);
  await captureState('crew-empty');
  await app.pressButton('Add crew member');
  await app.pressButton('Save');
  await captureState('crew_form-errors');

  await app.enterText('Name', LONGEST_NAME);
  for (const camera of ['denied', 'blocked', 'no_hardware', 'granted']) {
    await app.setDevice({camera});
    await app.pressButton('Take photo');
    await captureState(`camera-${camera}`);
  }
  await app.pressButton('Capture photo');
  await captureState('camera-review');
  await app.pressButton('Close camera');
  await app.pressButton('Save');

  await app.loadSampleData();
  await app.pressButton(/^Crew/);
  await captureState('crew-list');
  await app.pressButton('Reorder');
  await captureState('crew-reorder');
  await app.pressButton(/^Edit Sample Captain/);
  await captureState('crew_form-edit');
  await app.pressButton('Delete crew member');
  await captureState('crew_form-delete');
});

defineScenario('branding', ['tablet'], async (app, captureState) => {
  await app.downloadRegion('Europe');
  await app.setDevice({network: 'offline'});
  await app.pressButton('Back');
  await app.pressButton(/^Branding/);
  await captureState('branding-default');

  await app.loadSampleData();
  await app.setDevice({network: 'online'});
  await app.pressButton(/^Branding/);
  await captureState('branding-logo');
  await app.enterText('Welcome text', LONGEST_WELCOME_TEXT);
  await captureState('branding-longest_text');
});

defineScenario(
  'the tablet pages of a flight',
  ['tablet'],
  async (app, captureState) => {
    await app.setTime('2027-06-21T10:20:00Z');
    await app.downloadRegion('Europe');
    await app.loadSampleData();
    await app.startPausedFlight('EGLF', 'LIRA');
    await captureState('display-welcome', {renderDelayMs: MAP_RENDER_DELAY_MS});
    await app.seekFlight(50);
    await app.waitForDisplayPage('Crew page');
    await captureState('display-crew');
    await app.seekFlight(97);
    await app.waitForDisplayPage('Arrival picture');
    await captureState('display-arrival_picture');
  },
);

defineScenario('destination weather', ['tablet'], async (app, captureState) => {
  const metarLabel = 'Destination METAR (optional)';
  await app.setTime('2027-06-21T10:30:00Z');
  await app.downloadRegion('Europe');
  await app.setDevice({network: 'offline', playbackRate: 0});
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

  await app.enterText(metarLabel, '');
  await app.pressButton('Start');
  await app.waitForText('Weather unavailable');
  await captureState('display-weather_unavailable');
});
