import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';

defineScenario(
  'settings, help and about',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.pressButton(/^Settings/);
    await captureState('settings-default');
    await app.pressButton(/^Set PIN/);
    await captureState('settings-new_pin');
    await app.pressButton('Close');
    await app.pressButton(/^Help/);
    await captureState('help-default');
    await app.pressButton('Back');
    await app.pressButton(/^About/);
    await captureState('about-default');
  },
);
