import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';

defineScenario('past flights', ALL_DEVICE_TYPES, async (app, captureState) => {
  await app.downloadRegion('Europe');
  await app.pressButton('Back');
  await app.pressButton(/^Flights/);
  await captureState('flights-empty');

  await app.loadSampleData();
  await app.waitForText(/^Last flight/);
  await captureState('home-last_flight');
  await app.pressButton(/^Flights/);
  await captureState('flights-list');
  await app.pressButton(/ to /);
  await captureState('flight_detail-default');
  await app.pressButton('Delete flight');
  await captureState('flight_detail-delete');
});
