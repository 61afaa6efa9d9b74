import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';

defineScenario('airports', ALL_DEVICE_TYPES, async (app, captureState) => {
  await app.downloadRegion('Europe');
  await app.loadSampleData();
  await app.pressButton(/^Airports/);
  await app.waitForText('Your airfields');
  await captureState('airports-list');
  await app.enterText('Search airports', 'qqqq');
  await captureState('airports-no_results');
  await app.enterText('Search airports', 'zurich');
  await captureState('airports-results');
  await app.pressButton(/LSZH/);
  await captureState('airport-built_in');

  await app.page.reload();
  await app.pressButton(/^Airports/);
  await app.pressButton('Add airfield');
  await captureState('airport_form-empty');
  await app.enterText('ICAO / ident (optional)', 'LSZH');
  await app.enterText('Latitude', '95');
  await app.pressButton('Save');
  await captureState('airport_form-errors');
  await app.enterText('ICAO / ident (optional)', 'ZZ01');
  await app.enterText('Name', 'Lakeside Estate Private Landing Strip');
  await app.enterText('Latitude', '47,1');
  await app.enterText('Longitude', 'E008°12.0');
  await captureState('airport_form-filled');
  await app.pressButton('Back');
  await captureState('airport_form-unsaved');
  await app.pressButton('Keep editing');
  await app.pressButton(/Time zone/);
  await captureState('airport_form-time_zone');
  await app.pressButton('Close');
  await app.pressButton('Save');

  await app.pressButton(/ZZ01/);
  await captureState('airport-custom');
  await app.pressButton('Delete');
  await captureState('airport-delete');
});
