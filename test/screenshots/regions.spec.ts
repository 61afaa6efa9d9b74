import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';

function scrollToEurope(app) {
  return {scrollTarget: app.page.getByTestId('region-europe')};
}

/** Makes the pack server publish only a newer edition of Europe. */
async function publishEuropeUpdate(page) {
  await page.route('**/manifest.json*', async route => {
    const manifest = await (await route.fetch()).json();
    const europe = manifest.packs.find(({regionId}) => regionId === 'europe');
    await route.fulfill({
      json: {...manifest, packs: [{...europe, version: '2099.1'}]},
    });
  });
}

async function deleteStoredFiles(page) {
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    for (const name of await Array.fromAsync(root.keys())) {
      await root.removeEntry(name);
    }
  });
}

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
    await captureState('regions-no_space', scrollToEurope(app));

    await app.setDevice({network: 'slow', freeSpaceGb: 41.2});
    await app.pressButton(/^(Download|Retry) Europe/);
    await app.waitForText(/s left/);
    await captureState('regions-downloading', scrollToEurope(app));
    await app.pressButton('Cancel Europe');
    await captureState('regions-paused', scrollToEurope(app));
    await app.pressButton('Back');
    await captureState('home-download_paused');

    await app.pressButton('View download');
    await app.setDevice({network: 'offline'});
    await app.pressButton('Resume Europe');
    await app.waitForText('Download failed');
    await captureState('regions-failed', scrollToEurope(app));

    await app.setDevice({network: 'online'});
    await app.pressButton('Retry Europe');
    await app.waitForText(/^Installed$/);
    await captureState('regions-installed', scrollToEurope(app));
    await app.pressButton('Delete Europe');
    await captureState('regions-delete');
    await app.pressButton('Cancel');
    await app.pressButton('Back');
    await captureState('home-ready');
  },
);

defineScenario(
  'map updates and damage',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.downloadRegion('Europe');
    await publishEuropeUpdate(app.page);
    await app.page.reload();
    await app.pressButton(/^Regions/);
    await app.waitForText('Update available');
    await captureState('regions-not_yet_available');
    await captureState('regions-update_available', scrollToEurope(app));

    await deleteStoredFiles(app.page);
    await app.page.reload();
    await app.waitForText(/Map file damaged/);
    await captureState('home-damaged_map');
    await app.pressButton(/^Regions/);
    await captureState('regions-damaged', scrollToEurope(app));
  },
);
