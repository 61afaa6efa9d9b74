import {expect} from '@playwright/test';

import {expectAccessible, test} from './fixtures';

test.use({viewport: {width: 390, height: 844}});

test.beforeEach(async ({app}) => {
  await app.downloadRegion('Europe');
  await app.pressButton('Start Flight');
  await app.chooseRoute('EGLF', 'LIRA');
  await app.pressButton('Start');
});

test('the simulated flight takes off by itself', async ({app}) => {
  await app.waitForText(/^Took off/, 90_000);
});

test('the display rotates over a real map while the pack server is unreachable', async ({
  app,
  page,
}) => {
  await page.route('**/packs/**', route => route.abort());
  await app.setDevice({playbackRate: 0, network: 'offline'});
  await app.seekFlight(58);

  await app.waitForDisplayPage('Route view');
  await expect(app.getDisplayPage('Route view')).toContainText('Paris');
  await app.waitForDisplayPage('Close view');
  await expect(app.getDisplayPage('Close view')).toContainText('Matterhorn');
  await app.waitForDisplayPage('Flight Info');
  await expect(app.getDisplayPage('Flight Info')).toContainText('41,000');
});

test('a reload reopens the flight at its position', async ({app, page}) => {
  await app.setDevice({playbackRate: 0});
  await app.seekFlight(58);
  await app.lockPage('Close');
  await page.reload();
  await expect(app.getDisplayPage('Close view')).toContainText('Matterhorn');
});

test('Display Mode has no serious accessibility finding', async ({
  app,
  page,
}) => {
  await app.setDevice({playbackRate: 0});
  await app.seekFlight(58);
  const pageNames = {
    Far: 'Route view',
    Close: 'Close view',
    Info: 'Flight Info',
  };
  for (const [pageLock, pageName] of Object.entries(pageNames)) {
    await app.lockPage(pageLock);
    // Contrast is measured once the page has faded in.
    await app.waitForDisplayPage(pageName);
    await expectAccessible(page);
  }
});
