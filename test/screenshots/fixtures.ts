import {test as appTest, expectAccessible} from '../browser/fixtures';

/** Covers the tile loading and the fades after a change of window size. */
const DEFAULT_RENDER_DELAY_MS = 900;

const VIEWPORTS = {
  phone: {
    'phone-landscape': {width: 844, height: 390},
    'phone-small': {width: 320, height: 568},
    'phone-portrait': {width: 390, height: 844},
  },
  tablet: {
    'tablet-portrait': {width: 834, height: 1194},
    'tablet-landscape': {width: 1194, height: 834},
  },
};

/**
 * Runs `driveApp(app, captureState)` once per device type. `captureState('home-ready')`
 * saves the current state at each of the device's window sizes, and checks its accessibility.
 */
export function defineScenario(title, deviceTypes, driveApp) {
  for (const deviceType of deviceTypes) {
    const viewports = Object.entries(VIEWPORTS[deviceType]);
    appTest.describe(deviceType, () => {
      appTest.use({viewport: viewports.at(-1)[1]});
      appTest(title, async ({app, page}) => {
        await driveApp(
          app,
          async (
            stateName,
            {renderDelayMs = DEFAULT_RENDER_DELAY_MS, scrollTarget} = {},
          ) => {
            for (const [deviceName, viewport] of viewports) {
              await page.setViewportSize(viewport);
              await page.waitForTimeout(renderDelayMs);
              await scrollTarget?.scrollIntoViewIfNeeded();
              await page.screenshot({
                path: `screenshots/${stateName}-${deviceName}.png`,
                style: '#controls {visibility: hidden}',
              });
            }
            await expectAccessible(page);
          },
        );
      });
    });
  }
}

export const ALL_DEVICE_TYPES = Object.keys(VIEWPORTS);
