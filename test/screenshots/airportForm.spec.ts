import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';

defineScenario(
  'adding an airfield',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.pressButton(/^Airports/);
    await app.pressButton('Add airfield');
    await app.waitForText('Details');
    await captureState('airport_form-empty');

    await app.setDevice({gps: 'services_off'});
    await app.pressButton('Use current position');
    await captureState('airport_form-position_failed', {
      scrollTarget: app.getButton('Open Settings'),
    });
    await app.setDevice({gps: 'no_signal'});
    await app.pressButton('Use current position');
    await captureState('airport_form-position_waiting', {
      scrollTarget: app.page.getByText('Waiting for GPS…'),
    });
    await app.pressButton('Cancel');

    await app.pressButton(/Time zone/);
    await captureState('airport_form-time_zone');
    await app.enterText('Search time zones', 'qqqq');
    await captureState('airport_form-no_time_zones');
    await app.pressButton('Close');

    await app.enterText('ICAO / ident (optional)', 'LSZH');
    await app.enterText('Elevation (optional)', '99999');
    await app.enterText('Latitude', '95');
    await app.enterText('Longitude', 'east');
    await app.pressButton('Save');
    await captureState('airport_form-errors');
  },
);

defineScenario(
  'editing an airfield',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.downloadRegion('Europe');
    await app.loadSampleData();
    await app.pressButton(/^Airports/);
    await app.pressButton(/^Sample Airfield/);
    await captureState('airport-custom');
    await app.pressButton('Delete');
    await captureState('airport-delete');
    await app.pressButton('Cancel');

    await app.pressButton('Edit');
    await captureState('airport_form-edit');
    await app.enterText('Name', 'Lakeside Estate');
    await app.pressButton('Back');
    await captureState('airport_form-unsaved');
    await app.pressButton('Keep editing');
    await app.setDevice({storage: 'full'});
    await captureState('airport_form-save_failed', {
      prepare: () => app.pressButton('Save'),
    });
  },
);
