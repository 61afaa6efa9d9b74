import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';

/** Restarts the app, so that it lists the voices again. */
async function openBriefings(app, deviceSettings = {}) {
  await app.loadSampleData();
  await app.setDevice(deviceSettings);
  await app.pressButton(/^Briefings/);
}

defineScenario('briefings', ALL_DEVICE_TYPES, async (app, captureState) => {
  const departureSwitch = app.page.getByRole('switch', {name: 'Departure'});
  await openBriefings(app);
  await captureState('briefings-default');
  await captureState('briefings-scrolled', {
    scrollTarget: app.page.getByText(/^Briefings play through/),
  });

  await departureSwitch.click();
  await captureState('briefings-switched_off', {scrollTarget: departureSwitch});
  await app.pressButton('Back');
  await captureState('briefings-unsaved');
  await app.pressButton('Keep editing');
  await app.setDevice({storage: 'full'});
  await captureState('briefings-save_failed', {
    prepare: () => app.pressButton('Save'),
  });
});

defineScenario(
  'briefing preview',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await openBriefings(app);
    await app.setDevice({systemServices: 'slow'});
    await app.pressButton('Preview Departure');
    await captureState('briefings-previewing', {
      scrollTarget: app.getButton('Stop Departure'),
    });
    await app.setDevice({systemServices: 'failing'});
    await captureState('briefings-speech_failed', {
      prepare: () => app.pressButton('Preview Mid-flight'),
    });
  },
);

defineScenario('briefing text', ALL_DEVICE_TYPES, async (app, captureState) => {
  await openBriefings(app);
  await app.enterText('Departure text', 'Welcome on board. '.repeat(34));
  await captureState('briefings-too_long', {
    scrollTarget: app.page.getByText(/^Use 600 characters/),
  });
  await app.enterText('Departure text', 'We will land in {timeLeft}.');
  await captureState('briefings-unsupported_placeholder', {
    scrollTarget: app.page.getByText(/^Time left and altitude/),
  });
  await app.enterText('Departure text', '');
  await captureState('briefings-empty_text', {
    scrollTarget: app.getButton('Use the standard text'),
  });
});

defineScenario('voices', ALL_DEVICE_TYPES, async (app, captureState) => {
  await openBriefings(app);
  await app.pressButton(/^Departure voice/);
  await captureState('briefings-voices');
  await app.chooseOption(/^Preview voice 1/);
  await app.pressButton('Save');

  await openBriefings(app, {hasVoices: false});
  await captureState('briefings-voice_missing', {
    scrollTarget: app.getButton(/^Departure voice/),
  });
  await app.pressButton(/^Departure voice/);
  await captureState('briefings-voices_none');

  await openBriefings(app, {systemServices: 'failing'});
  await app.pressButton(/^Departure voice/);
  await captureState('briefings-voices_failed');

  await openBriefings(app, {systemServices: 'slow'});
  await app.pressButton(/^Departure voice/);
  await captureState('briefings-voices_loading');
});

defineScenario(
  'muted briefings',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.downloadRegion('Europe');
    await app.startPausedFlight('EGLF', 'LIRA');
    await app.longPressDisplay();
    await app.page.getByRole('switch', {name: /^Mute/}).click();
    await app.pressButton('Leave display');
    await app.pressButton(/^Briefings/);
    await captureState('briefings-muted');
  },
);
