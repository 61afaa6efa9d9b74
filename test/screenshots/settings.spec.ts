import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';

defineScenario('settings', ALL_DEVICE_TYPES, async (app, captureState) => {
  await app.pressButton(/^Settings/);
  await captureState('settings-default');
  await app.page.getByRole('switch', {name: 'Send diagnostics'}).click();
  await captureState('settings-diagnostics_on', {
    scrollTarget: app.getButton(/^About/),
  });

  await app.setDevice({systemServices: 'failing'});
  await app.page.reload();
  await app.pressButton(/^Settings/);
  await app.waitForText(/^The PIN couldn’t be read/);
  await captureState('settings-keychain_failed', {
    prepare: async () => {
      await app.pressButton(/^Set PIN/);
      await app.enterPin('2580');
      await app.enterPin('2580');
      await app.page.getByLabel('PIN digit').first().waitFor({state: 'hidden'});
    },
  });
  await app.page
    .getByText(/^The PIN couldn’t be changed/)
    .first()
    .waitFor({state: 'hidden'});
  await captureState('settings-error_log', {
    scrollTarget: app.getButton(/^About/),
  });

  await app.setDevice({storage: 'full'});
  await captureState('settings-save_failed', {
    prepare: async () => {
      await app.chooseOption('km');
      await app.waitForText(/^That couldn’t be saved/);
    },
  });
});

defineScenario('tablet pages', ['tablet'], async (app, captureState) => {
  await app.loadSampleData();
  await app.pressButton(/^Settings/);
  await app.page.getByRole('switch', {name: 'Welcome page'}).click();
  await captureState('settings-page_off');
});

defineScenario('setting a PIN', ALL_DEVICE_TYPES, async (app, captureState) => {
  await app.pressButton(/^Settings/);
  await app.pressButton(/^Set PIN/);
  await captureState('settings-new_pin');
  await app.enterPin('2580');
  await app.enterPin('25');
  await captureState('settings-repeat_pin');
  await app.page.keyboard.type('81');
  await app.waitForText(/didn’t match/);
  await captureState('settings-pin_mismatch');
  await app.enterPin('2580');
  await app.enterPin('2580');
  await app.waitForText('PIN saved');
  await app.page.getByText('PIN saved').first().waitFor({state: 'hidden'});
  await captureState('settings-pin_set', {
    scrollTarget: app.getButton('Remove PIN'),
  });
  await app.pressButton('Remove PIN');
  await captureState('settings-remove_pin');
});

defineScenario(
  'help and about',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    const scrollToForm = {scrollTarget: app.getButton('Send request')};
    await app.pressButton(/^Settings/);
    await app.pressButton(/^Help/);
    await captureState('help-default');
    await app.pressButton('GPS must be on');
    await captureState('help-topic_toggled');
    await captureState('help-city_request', scrollToForm);
    await app.pressButton('Send request');
    await captureState('help-city_missing', scrollToForm);

    await app.pressButton('Back');
    await app.pressButton(/^About/);
    await captureState('about-default');
    await captureState('about-notices', {scrollTarget: app.getButton(/^Help/)});
  },
);
