import {screen, within} from '@testing-library/react-native';

import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {PackServer} from '../../../test/PackServer';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import {setAppState} from '../../../test/setAppState';
import {waitForNetwork} from '../../../test/waitForNetwork';
import {MANIFEST_POLL_INTERVAL_MS} from './useManifestRefresh';

let server;
let services;

beforeEach(async () => {
  server = new PackServer();
  server.publishPack('europe');
  services = createFakeServices({config: await server.start()});
});

afterEach(() => server.stop());

function getCard(regionId = 'europe') {
  return within(screen.getByTestId(`region-${regionId}`));
}

function getFirstCard() {
  return screen.getAllByTestId(/^region-/)[0];
}

function findCardText(text, regionId = 'europe') {
  return waitForNetwork(() => getCard(regionId).getByText(text));
}

async function openRegions() {
  await renderApp(services);
  await pressButton(/^(Download a map|Regions)/);
}

async function startDownload() {
  await openRegions();
  await findCardText('Download');
  await pressButton('Download Europe');
}

async function startStalledDownload() {
  server.stallChunk(1);
  await startDownload();
  await waitForNetwork(() => expect(server.requestedChunkIndexes).toContain(1));
}

function disconnectServer() {
  services.config = createFakeServices().config;
}

describe('the list', () => {
  test('shows the size, version and state of a published region', async () => {
    await openRegions();
    expect(await findCardText('10 MB')).toBeOnTheScreen();
    expect(getCard().getByText('Version 1')).toBeOnTheScreen();
    expect(getCard().getByText('Not installed')).toBeOnTheScreen();
  });

  test('picks up a newly published region without a restart', async () => {
    await openRegions();
    await findCardText('Not yet available', 'asia');
    server.publishPack('asia');
    await advanceTime(MANIFEST_POLL_INTERVAL_MS);
    expect(await findCardText('Download', 'asia')).toBeOnTheScreen();
  });

  test('offers no download of a pack in a newer format', async () => {
    server.publishPack('asia').entry.formatVersion = 2;
    await openRegions();
    await findCardText('Needs an app update', 'asia');
    expect(getCard('asia').queryByRole('button')).toBeNull();
  });

  test('shows all four regions on a first run offline', async () => {
    disconnectServer();
    await openRegions();
    await waitForNetwork(() => screen.getByText(/can’t be reached/));
    expect(screen.getAllByText('Not installed')).toHaveLength(4);
  });

  test('keeps the last known size while offline', async () => {
    await openRegions();
    await findCardText('10 MB');
    disconnectServer();
    await restartApp(services);
    await pressButton('Download a map');
    await waitForNetwork(() => screen.getByText(/can’t be reached/));
    expect(getCard().getByText('10 MB')).toBeOnTheScreen();
  });

  test('reports an invalid manifest', async () => {
    server.manifestFault = response => response.end('{}');
    await openRegions();
    expect(
      await waitForNetwork(() => screen.getByText(/couldn’t be read/)),
    ).toBeOnTheScreen();
  });

  test('fetches the manifest again on Try again', async () => {
    server.manifestFault = response => response.writeHead(500).end();
    await openRegions();
    await waitForNetwork(() => screen.getByText(/error 500/));
    server.manifestFault = null;
    await pressButton('Try again');
    expect(await findCardText('Download')).toBeOnTheScreen();
  });

  test('puts an installed region first', async () => {
    seedInstalledRegion(services, {regionId: 'asia'});
    await openRegions();
    expect(getFirstCard()).toHaveTextContent(/Asia/);
  });

  test('keeps its order when a download starts', async () => {
    await startStalledDownload();
    expect(getFirstCard()).toHaveTextContent(/World/);
  });

  test('leads to Flight Setup without a map', async () => {
    await openRegions();
    await pressButton('Continue without a map');
    expect(
      screen.getByRole('heading', {name: 'Flight Setup'}),
    ).toBeOnTheScreen();
  });
});

describe('a download', () => {
  test('shows bytes and time left', async () => {
    await startStalledDownload();
    expect(getCard().getByText('5 MB of 10 MB')).toBeOnTheScreen();
    expect(getCard().getByText('5 s left')).toBeOnTheScreen();
  });

  test('warns of a slow connection while a chunk is overdue', async () => {
    await startStalledDownload();
    await advanceTime(15_000);
    expect(getCard().getByText('Slow connection…')).toBeOnTheScreen();
  });

  test('keeps the screen awake until it completes', async () => {
    await startDownload();
    await findCardText('Installed');
    expect(services.screenControl.setKeepAwake.mock.calls).toEqual([
      [true],
      [false],
    ]);
  });

  test('offers Start Flight when it completes', async () => {
    await startDownload();
    await findCardText('Installed');
    expect(
      screen.getByRole('button', {name: 'Start Flight'}),
    ).toBeOnTheScreen();
  });

  test('can be cancelled and resumed', async () => {
    await startStalledDownload();
    await pressButton('Cancel Europe');
    await pressButton('Resume Europe');
    expect(await findCardText('Installed')).toBeOnTheScreen();
  });

  test('can be retried after a refusal', async () => {
    server.chunkFaults.set(1, response => response.writeHead(404).end());
    await startDownload();
    await findCardText(/error 404/);
    server.chunkFaults.clear();
    await pressButton('Retry Europe');
    expect(await findCardText('Installed')).toBeOnTheScreen();
  });

  test('reports a lost connection only on its card', async () => {
    await startStalledDownload();
    disconnectServer();
    await restartApp(services);
    await pressButton('View download');
    await advanceTime(MANIFEST_POLL_INTERVAL_MS);
    await findCardText(/can’t be reached/);
    expect(screen.queryByText('Couldn’t check for maps')).toBeNull();
  });

  test('continues after the user leaves the screen', async () => {
    let sendChunk;
    server.chunkFaults.set(1, (response, chunk) => {
      sendChunk = () => response.writeHead(206).end(chunk);
    });
    await startDownload();
    await waitForNetwork(() => expect(sendChunk).toBeDefined());
    await pressButton('Back');
    sendChunk();
    expect(
      await waitForNetwork(() => screen.getByText(/Ready offline/)),
    ).toBeOnTheScreen();
  });

  test('shows its progress on Home', async () => {
    await startStalledDownload();
    await pressButton('Back');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 41});
  });

  test('replaces a request that never settled in the background', async () => {
    await startStalledDownload();
    await setAppState('background');
    await setAppState('active');
    expect(await findCardText('Installed')).toBeOnTheScreen();
  });
});

describe('an installed region', () => {
  test('is kept when its deletion is not confirmed', async () => {
    const {filePath} = seedInstalledRegion(services);
    await openRegions();
    await pressButton('Delete Europe');
    await pressButton('Cancel');
    expect(services.fileStore.files.has(filePath)).toBe(true);
  });

  test('is deleted after confirmation', async () => {
    const {filePath} = seedInstalledRegion(services);
    await openRegions();
    await pressButton('Delete Europe');
    await pressButton('Delete');
    expect(getCard().getByText('Not installed')).toBeOnTheScreen();
    expect(services.fileStore.files.has(filePath)).toBe(false);
  });

  test('stays active after it is chosen and the app restarts', async () => {
    seedInstalledRegion(services);
    seedInstalledRegion(services, {regionId: 'asia'});
    await openRegions();
    await pressButton('Use Asia');
    await restartApp(services);
    await pressButton(/^Regions/);
    expect(getCard('asia').getByText('In use')).toBeOnTheScreen();
  });

  test('can be updated to a newly published version', async () => {
    seedInstalledRegion(services);
    server.publishPack('europe', '2');
    await openRegions();
    await findCardText('Update available');
    await pressButton('Update Europe');
    await findCardText('Installed');
    expect(getCard().getByText('Version 2')).toBeOnTheScreen();
  });

  test('offers no download while it is up to date', async () => {
    await startDownload();
    await findCardText('Installed');
    expect(getCard().queryByText('Download')).toBeNull();
  });

  test('with a truncated file is reported and can be downloaded again', async () => {
    const {filePath} = seedInstalledRegion(services);
    services.fileStore.files.set(filePath, new Uint8Array(10));
    await renderApp(services);
    await pressButton('Download a map');
    await findCardText(/missing or incomplete/);
    await findCardText('Download');
    await pressButton('Download Europe');
    expect(await findCardText('In use')).toBeOnTheScreen();
  });
});
