import {screen} from '@testing-library/react-native';

import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {PackServer} from '../../../test/PackServer';
import {
  disconnectServer,
  findCardText,
  getCard,
  openRegions,
  startDownload,
  startStalledDownload,
} from '../../../test/regionsActions';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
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

function getFirstCard() {
  return screen.getAllByTestId(/^region-/)[0];
}

describe('the list', () => {
  it('shows the size, version and state of a published region', async () => {
    await openRegions(services);
    expect(await findCardText('10 MB')).toBeOnTheScreen();
    expect(getCard().getByText('Version 1')).toBeOnTheScreen();
    expect(getCard().getByText('Not installed')).toBeOnTheScreen();
  });

  it('picks up a newly published region without a restart', async () => {
    await openRegions(services);
    await findCardText('Not yet available', 'asia');
    server.publishPack('asia');
    await advanceTime(MANIFEST_POLL_INTERVAL_MS);
    expect(await findCardText('Download', 'asia')).toBeOnTheScreen();
  });

  it('offers no download of a pack in a newer format', async () => {
    server.publishPack('asia').entry.formatVersion = 2;
    await openRegions(services);
    await findCardText('Needs an app update', 'asia');
    expect(getCard('asia').queryByRole('button')).toBeNull();
  });

  it('shows all four regions on a first run offline', async () => {
    disconnectServer(services);
    await openRegions(services);
    await waitForNetwork(() => screen.getByText(/can’t be reached/));
    expect(screen.getAllByText('Not installed')).toHaveLength(4);
  });

  it('keeps the last known size while offline', async () => {
    await openRegions(services);
    await findCardText('10 MB');
    disconnectServer(services);
    await restartApp(services);
    await pressButton('Download a map');
    await waitForNetwork(() => screen.getByText(/can’t be reached/));
    expect(getCard().getByText('10 MB')).toBeOnTheScreen();
  });

  it('reports an invalid manifest', async () => {
    server.manifestFault = response => response.end('{}');
    await openRegions(services);
    expect(
      await waitForNetwork(() => screen.getByText(/couldn’t be read/)),
    ).toBeOnTheScreen();
  });

  it('fetches the manifest again on Try again', async () => {
    server.manifestFault = response => response.writeHead(500).end();
    await openRegions(services);
    await waitForNetwork(() => screen.getByText(/error 500/));
    server.manifestFault = null;
    await pressButton('Try again');
    expect(await findCardText('Download')).toBeOnTheScreen();
  });

  it('puts an installed region first', async () => {
    seedInstalledRegion(services, {regionId: 'asia'});
    await openRegions(services);
    expect(getFirstCard()).toHaveTextContent(/Asia/);
  });

  it('keeps its order when a download starts', async () => {
    await startStalledDownload(services, server);
    expect(getFirstCard()).toHaveTextContent(/World/);
  });

  it('leads to Flight Setup without a map', async () => {
    await openRegions(services);
    await pressButton('Continue without a map');
    expect(
      screen.getByRole('heading', {name: 'Flight Setup'}),
    ).toBeOnTheScreen();
  });
});

describe('an installed region', () => {
  it('is kept when its deletion is not confirmed', async () => {
    const {filePath} = seedInstalledRegion(services);
    await openRegions(services);
    await pressButton('Delete Europe');
    await pressButton('Cancel');
    expect(services.fileStore.files.has(filePath)).toBe(true);
  });

  it('is deleted after confirmation', async () => {
    const {filePath} = seedInstalledRegion(services);
    await openRegions(services);
    await pressButton('Delete Europe');
    await pressButton('Delete');
    expect(getCard().getByText('Not installed')).toBeOnTheScreen();
    expect(services.fileStore.files.has(filePath)).toBe(false);
  });

  it('stays active after it is chosen and the app restarts', async () => {
    seedInstalledRegion(services);
    seedInstalledRegion(services, {regionId: 'asia'});
    await openRegions(services);
    await pressButton('Use Asia');
    await restartApp(services);
    await pressButton(/^Regions/);
    expect(getCard('asia').getByText('In use')).toBeOnTheScreen();
  });

  it('can be updated to a newly published version', async () => {
    seedInstalledRegion(services);
    server.publishPack('europe', '2');
    await openRegions(services);
    await findCardText('Update available');
    await pressButton('Update Europe');
    await findCardText('Installed');
    expect(getCard().getByText('Version 2')).toBeOnTheScreen();
  });

  it('offers no download while it is up to date', async () => {
    await startDownload(services);
    await findCardText('Installed');
    expect(getCard().queryByText('Download')).toBeNull();
  });

  it('with a truncated file is reported and can be downloaded again', async () => {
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
