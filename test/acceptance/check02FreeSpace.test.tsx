import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../fakes/createFakeServices';
import {PackServer} from '../PackServer';
import {pressButton, renderApp} from '../renderApp';
import {waitForNetwork} from '../waitForNetwork';

const server = new PackServer();

afterAll(() => server.stop());

it('0.8 GB of free space blocks the Europe download with both figures', async () => {
  server.publishPack('europe');
  const services = createFakeServices({config: await server.start()});
  services.fileStore.freeBytes = 0.8e9;
  await renderApp(services);

  await pressButton('Download a map');
  await waitForNetwork(() => screen.getByLabelText('Download Europe'));
  await pressButton('Download Europe');

  expect(
    screen.getByText('Not enough space: 0.8 GB free, 1.1 GB needed'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(server.requestedChunkIndexes).toEqual([]);
});
