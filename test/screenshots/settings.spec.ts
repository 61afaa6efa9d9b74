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

defineScenario('briefings', ALL_DEVICE_TYPES, async (app, captureState) => {
  await app.loadSampleData();
  await app.pressButton(/^Briefings/);
  await captureState('briefings-default');
  await app.enterText('Departure text', 'Welcome on board. '.repeat(35));
  await captureState('briefings-too_long');
  await app.enterText('Departure text', '');
  await captureState('briefings-empty_text');
  await app.pressButton(/voice/i);
  await captureState('briefings-voices');
});
