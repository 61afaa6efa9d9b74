import {expect} from '@playwright/test';

import {expectAccessible, test} from './fixtures';

const SCREEN_NAMES = [
  'Regions',
  'Airports',
  'Crew',
  'Branding',
  'Briefings',
  'Flights',
  'Settings',
];

test.use({viewport: {width: 1194, height: 834}});

test('the first-run screen has no serious accessibility finding', async ({
  app,
  page,
}) => {
  await expect(app.getButton('Download a map')).toBeVisible();
  await expectAccessible(page);
});

test('the operator screens have no serious accessibility finding', async ({
  app,
  page,
}) => {
  await app.downloadRegion('Europe');
  await app.loadSampleData();
  for (const name of [...SCREEN_NAMES, 'Fly return']) {
    await app.pressButton(new RegExp(`^${name}`));
    await expect(app.getButton('Back')).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expectAccessible(page);
    await app.pressButton('Back');
  }
});
