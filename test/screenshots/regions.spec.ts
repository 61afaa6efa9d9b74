import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';

defineScenario(
  'first run and map download',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.setDevice({network: 'offline'});
    await captureState('home-first_run');
    await app.pressButton('Download a map');
    await app.waitForText('Couldn’t check for maps');
    await captureState('regions-offline');

    await app.pressButton('Back');
    await app.setDevice({network: 'online', freeSpaceGb: 0.8});
    await app.pressButton('Download a map');
    await captureState('regions-not_installed');
    await app.pressButton('Download Europe');
    await captureState('regions-no_space');

    await app.setDevice({network: 'slow', freeSpaceGb: 41.2});
    await app.pressButton(/^(Download|Retry) Europe/);
    await app.waitForText(/s left/);
    await captureState('regions-downloading');
    await app.pressButton('Cancel Europe');
    await captureState('regions-paused');
    await app.pressButton('Back');
    await captureState('home-download_paused');

    await app.pressButton('View download');
    await app.setDevice({network: 'offline'});
    await app.pressButton('Resume Europe');
    await app.waitForText('Download failed');
    await captureState('regions-failed');

    await app.setDevice({network: 'online'});
    await app.pressButton('Retry Europe');
    await app.waitForText(/^Installed$/);
    await captureState('regions-installed');
    await app.pressButton('Delete Europe');
    await captureState('regions-delete');
    await app.pressButton('Cancel');
    await app.pressButton('Back');
    await captureState('home-ready');
  },
);
