import {test as appTest, expectAccessible} from '../browser/fixtures';

/** Covers the tile loading and the fades after a change of window size. */
const DEFAULT_RENDER_DELAY_MS = 900;
/** Options of `captureState` for a state with a large map. */
export const MAP_OPTIONS = {renderDelayMs: 4000};

/** A scenario is driven in the last window of its device type. `insets` is the safe area. */
const WINDOWS = {
  phone: [
    {
      name: 'phone-landscape',
      size: {width: 844, height: 390},
      insets: {left: 47, right: 47, bottom: 21},
    },
    {name: 'phone-small', size: {width: 320, height: 568}, insets: {top: 20}},
    {
      name: 'phone-portrait',
      size: {width: 390, height: 844},
      insets: {top: 47, bottom: 34},
    },
  ],
  tablet: [
    {
      name: 'tablet-portrait',
      size: {width: 834, height: 1194},
      insets: {top: 24, bottom: 20},
    },
    {
      name: 'tablet-landscape',
      size: {width: 1194, height: 834},
      insets: {top: 24, bottom: 20},
    },
  ],
};

export const ALL_DEVICE_TYPES = Object.keys(WINDOWS);

/**
 * Runs `driveApp(app, captureState)` once per device type. `captureState('home-ready')`
 * saves the current state in each of the device's windows, and checks its accessibility.
 */
export function defineScenario(title, deviceTypes, driveApp) {
  for (const deviceType of deviceTypes) {
    const windows = WINDOWS[deviceType];
    appTest.describe(deviceType, () => {
      appTest.use({viewport: windows.at(-1).size});
      appTest(title, async ({app, page}) => {
        const devTools = await page.context().newCDPSession(page);

        /** `prepare` runs before each picture, to repeat a brief state such as a toast. */
        async function captureState(
          stateName,
          {renderDelayMs = DEFAULT_RENDER_DELAY_MS, scrollTarget, prepare} = {},
        ) {
          for (const {name, size, insets} of windows) {
            await devTools.send('Emulation.setSafeAreaInsetsOverride', {
              insets,
            });
            await page.setViewportSize(size);
            await page.waitForTimeout(renderDelayMs);
            await scrollTarget?.scrollIntoViewIfNeeded();
            await prepare?.();
            await page.screenshot({
              path: `screenshots/${stateName}-${name}.png`,
              style: '#controls {visibility: hidden}',
            });
          }
          await expectAccessible(page);
        }

        await driveApp(app, captureState);
      });
    });
  }
}
