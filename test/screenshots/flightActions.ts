import {expect} from '@playwright/test';

/** From the first-run screen. Ends on Flight Setup, with the simulated flight paused. */
export async function setUpFlightWithoutMap(
  app,
  originIdent,
  destinationIdent,
) {
  await app.setDevice({playbackRate: 0});
  await app.pressButton('Download a map');
  await app.pressButton('Continue without a map');
  await app.chooseRoute(originIdent, destinationIdent);
}

/** From Flight Setup. Ends in Display Mode, after the gesture hint has cleared. */
export async function startFlight(app) {
  await app.pressButton('Start');
  await app.waitForText(/^Touch and hold/);
  await expect(app.page.getByText(/^Touch and hold/)).toBeHidden();
}
