import AxeBuilder from '@axe-core/playwright';
import {test as baseTest, expect} from '@playwright/test';

import {PreviewApp} from './PreviewApp';

/** Opens a fresh installation, and fails the test on any unexpected console error. */
export const test = baseTest.extend({
  expectedErrors: [[], {option: true}],
  app: async ({page, expectedErrors}, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    // Disconnects Vite's hot reload, so that saving a file does not restart the app under test.
    await page.routeWebSocket(/.*/, () => {});
    await page.goto('/');
    await runTest(new PreviewApp(page));
    expect(errors).toEqual(expectedErrors);
  },
});

export async function expectAccessible(page) {
  const {violations} = await new AxeBuilder({page}).analyze();
  const seriousFindings = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
  expect.soft(seriousFindings).toEqual([]);
}
