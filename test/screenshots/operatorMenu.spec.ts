import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';

const PIN = '2580';

/** Restarts the menu's idle timeout, which a mouse click does not. */
async function reopenMenu(app) {
  await app.pressButton('Close');
  await app.longPressDisplay();
}

defineScenario(
  'the operator menu',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.setUpFlightWithoutMap('EGLF', 'LIRA');
    await app.startFlight();
    await app.lockPage('Info');
    await app.longPressDisplay();
    await captureState('display-menu');

    await app.page.getByRole('switch', {name: 'Mute on this device'}).click();
    await captureState('display-menu_muted', {
      scrollTarget: app.getButton(/^Change destination/),
    });

    await reopenMenu(app);
    await captureState('display-menu_briefing_playing', {
      async prepare() {
        await app.pressButton('Play Departure briefing');
        await app.pressButton('Play Mid-flight briefing');
      },
    });

    await reopenMenu(app);
    await app.pressButton('End flight');
    await captureState('display-end_flight');
    await app.pressButton('Close');

    await app.seekFlight(20);
    await app.longPressDisplay();
    await app.pressButton(/^Change destination/);
    await captureState('display-change_destination');
    await app.pressButton(/^Return to/);
    await app.waitForText(/^Farnborough$/);
    await captureState('display-info_returning');

    await app.setDevice({storage: 'full'});
    await app.longPressDisplay();
    await app.pressButton('End flight');
    await captureState('display-end_flight_failed', {
      async prepare() {
        await app.pressButton('End flight');
        await app.waitForText(/Free up some storage/);
      },
    });
  },
);

defineScenario(
  'the PIN prompt',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.pressButton(/^Settings/);
    await app.pressButton(/^Set PIN/);
    await app.enterPin(PIN);
    await app.enterPin(PIN);
    await app.pressButton('Back');
    await app.downloadRegion('Europe');
    await app.startPausedFlight('LFMN', 'LNMC');
    await app.longPressDisplay();
    await captureState('display-pin');
    await app.enterPin('1111');
    await captureState('display-pin_wrong');
    await app.enterPin('2222');
    await app.enterPin('3333');
    await captureState('display-pin_lockout');
    await app.pressButton('Close');

    // The reload discards the cached PIN hash.
    await app.setDevice({systemServices: 'failing'});
    await app.page.reload();
    await app.waitForDisplayPage(/Close view|Welcome page/);
    await app.longPressDisplay();
    await captureState('display-pin_read_failed');
    await app.pressButton('Close');
    await app.setDevice({systemServices: 'slow'});
    await app.longPressDisplay();
    await app.pressButton('Try again');
    await captureState('display-pin_loading');
  },
);
