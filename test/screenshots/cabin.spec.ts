import {defineScenario} from './fixtures';

defineScenario('crew and branding', ['tablet'], async (app, captureState) => {
  await app.downloadRegion('Europe');
  await app.pressButton('Back');
  await app.pressButton(/^Branding/);
  await captureState('branding-default');
  await app.pressButton('Back');
  await app.pressButton(/^Crew/);
  await captureState('crew-empty');
  await app.pressButton('Add crew member');
  await app.pressButton('Save');
  await captureState('crew_form-errors');
  for (const camera of ['granted', 'denied', 'blocked', 'no_hardware']) {
    await app.setDevice({camera});
    await app.pressButton('Take photo');
    await captureState(`camera-${camera}`);
    await app.pressButton(/^Close/);
  }

  await app.loadSampleData();
  await app.pressButton(/^Branding/);
  await captureState('branding-logo');
  await app.pressButton('Back');
  await app.pressButton(/^Crew/);
  await captureState('crew-list');
  await app.pressButton(/^Edit /);
  await captureState('crew_form-edit');
});

defineScenario(
  'the tablet pages of a flight',
  ['tablet'],
  async (app, captureState) => {
    await app.setTime('2027-06-21T10:20:00Z');
    await app.downloadRegion('Europe');
    await app.loadSampleData();
    await app.startPausedFlight('EGLF', 'LIRA');
    await captureState('display-welcome');
    await app.seekFlight(50);
    await app.waitForDisplayPage('Crew page');
    await captureState('display-crew');
    await app.seekFlight(97);
    await app.waitForDisplayPage('Arrival picture');
    await captureState('display-arrival_picture');
  },
);
