import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {PackServer} from '../../../test/PackServer';
import {
  disconnectServer,
  findCardText,
  getCard,
  startDownload,
  startStalledDownload,
} from '../../../test/regionsActions';
import {advanceTime, pressButton, restartApp} from '../../../test/renderApp';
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

describe('a download', () => {
  it('shows bytes and time left', async () => {
    await startStalledDownload(services, server);
    expect(getCard().getByText('5 MB of 10 MB')).toBeOnTheScreen();
    expect(getCard().getByText('5 s left')).toBeOnTheScreen();
  });

  it('warns of a slow connection while a chunk is overdue', async () => {
    await startStalledDownload(services, server);
    await advanceTime(15_000);
    expect(getCard().getByText('Slow connection')).toBeOnTheScreen();
  });

  it('keeps the screen awake until it completes', async () => {
    await startDownload(services);
    await findCardText('Installed');
    expect(services.screenControl.setKeepAwake.mock.calls).toEqual([
      [true],
      [false],
    ]);
  });

  it('offers Start Flight when it completes', async () => {
    await startDownload(services);
    await findCardText('Installed');
    expect(
      screen.getByRole('button', {name: 'Start Flight'}),
    ).toBeOnTheScreen();
  });

  it('can be cancelled and resumed', async () => {
    await startStalledDownload(services, server);
    await pressButton('Cancel Europe');
    await pressButton('Resume Europe');
    expect(await findCardText('Installed')).toBeOnTheScreen();
  });

  it('can be retried after a refusal', async () => {
    server.chunkFaults.set(1, response => response.writeHead(404).end());
    await startDownload(services);
    await findCardText(/error 404/);
    server.chunkFaults.clear();
    await pressButton('Retry Europe');
    expect(await findCardText('Installed')).toBeOnTheScreen();
  });

  it('reports a lost connection only on its card', async () => {
    await startStalledDownload(services, server);
    disconnectServer(services);
    await restartApp(services);
    await pressButton('View download');
    await advanceTime(MANIFEST_POLL_INTERVAL_MS);
    await findCardText(/can’t be reached/);
    expect(screen.queryByText('Couldn’t check for maps')).toBeNull();
  });

  it('continues after the user leaves the screen', async () => {
    let sendChunk;
    server.chunkFaults.set(1, (response, chunk) => {
      sendChunk = () => response.writeHead(206).end(chunk);
    });
    await startDownload(services);
    await waitForNetwork(() => expect(sendChunk).toBeDefined());
    await pressButton('Back');
    sendChunk();
    expect(
      await waitForNetwork(() => screen.getByText(/Ready offline/)),
    ).toBeOnTheScreen();
  });

  it('shows its progress on Home', async () => {
    await startStalledDownload(services, server);
    await pressButton('Back');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 41});
  });

  it('replaces a request that never settled in the background', async () => {
    await startStalledDownload(services, server);
    await setAppState('background');
    await setAppState('active');
    expect(await findCardText('Installed')).toBeOnTheScreen();
  });
});
