import {expect} from '@playwright/test';

import {test} from '../browser/fixtures';
import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';

const ERROR_MESSAGE = 'Simulated render error';

// React logs each error that a boundary catches.
test.use({expectedErrors: [expect.stringContaining(ERROR_MESSAGE)]});

defineScenario(
  'a render error',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.page.route('**/SettingsScreen.tsx*', route =>
      route.fulfill({
        contentType: 'text/javascript',
        body: `export function SettingsScreen() { throw new Error('${ERROR_MESSAGE}'); }`,
      }),
    );
    await app.page.reload();
    await app.pressButton(/^Settings/);
    await app.waitForText('Something went wrong');
    await captureState('error_boundary-default');
    await app.pressButton('Reopen Cabin Atlas');
    await app.waitForText('Download a map');
  },
);
