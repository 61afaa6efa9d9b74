import {ALL_DEVICE_TYPES, defineScenario} from './fixtures';
import {publishPacks, stallManifest, stallNextDownload} from './packRoutes';

function scrollToCard(app, regionId) {
  return {scrollTarget: app.page.getByTestId(`region-${regionId}`)};
}

async function deleteStoredFiles(page) {
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    for (const name of await Array.fromAsync(root.keys())) {
      await root.removeEntry(name);
    }
  });
}

defineScenario('first run', ALL_DEVICE_TYPES, async (app, captureState) => {
  await app.setDevice({network: 'offline'});
  await captureState('home-first_run');
  await app.pressButton('Download a map');
  await app.waitForText('Couldn’t check for maps');
  await captureState('regions-offline');

  await app.pressButton('Back');
  await stallManifest(app.page);
  await app.setDevice({network: 'online'});
  await app.pressButton('Download a map');
  await captureState('regions-loading');

  await app.pressButton('Back');
  await publishPacks(app.page);
  await app.pressButton('Download a map');
  await captureState('regions-not_installed');

  await app.setDevice({freeSpaceGb: 0.8});
  await app.waitForText('0.8 GB free');
  await app.pressButton('Download Europe');
  await captureState('regions-no_space', scrollToCard(app, 'europe'));
});

defineScenario('map download', ALL_DEVICE_TYPES, async (app, captureState) => {
  await publishPacks(app.page);
  await stallNextDownload(app.page);
  await app.pressButton('Download a map');
  await app.pressButton('Download Europe');
  await app.waitForText(/^9 MB of/);
  await captureState('regions-downloading', scrollToCard(app, 'europe'));
  await app.waitForText('Slow connection');
  await captureState('regions-slow', scrollToCard(app, 'europe'));
  await app.pressButton('Back');
  await captureState('home-downloading');

  await app.pressButton('View download');
  await app.pressButton('Cancel Europe');
  await captureState('regions-paused');
  await app.pressButton('Delete Europe');
  await captureState('regions-delete_download');
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await captureState('home-download_paused');

  await app.setDevice({network: 'offline'});
  await app.pressButton('View download');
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
});

defineScenario(
  'installed maps',
  ALL_DEVICE_TYPES,
  async (app, captureState) => {
    await app.downloadRegion('Europe');
    await publishPacks(app.page, [
      {version: '2099.1'},
      {regionId: 'world'},
      {regionId: 'north_america', formatVersion: 2},
    ]);
    await app.page.reload();
    await app.pressButton(/^Regions/);
    await app.waitForText('Update available');
    await captureState('regions-update_available');
    await captureState('regions-unavailable', scrollToCard(app, 'asia'));

    await stallNextDownload(app.page);
    await app.pressButton('Download World');
    await app.pressButton('Back');
    await app.waitForText(/^9 MB of/);
    await captureState('home-second_download');
    await app.page.reload();
    await app.pressButton(/^Regions/);
    await app.waitForText(/^Installed$/);
    await captureState('regions-two_installed');

    await deleteStoredFiles(app.page);
    await app.page.reload();
    await app.waitForText(/Map file damaged/);
    await captureState('home-damaged_map');
    await app.pressButton(/^Regions/);
    await captureState('regions-damaged');
  },
);
