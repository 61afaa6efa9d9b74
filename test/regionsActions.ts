import {screen, within} from '@testing-library/react-native';

import {createFakeServices} from './fakes/createFakeServices';
import {pressButton, renderApp} from './renderApp';
import {waitForNetwork} from './waitForNetwork';

export function getCard(regionId = 'europe') {
  return within(screen.getByTestId(`region-${regionId}`));
}

export function findCardText(text, regionId = 'europe') {
  return waitForNetwork(() => getCard(regionId).getByText(text));
}

export async function openRegions(services) {
  await renderApp(services);
  await pressButton(/^(Download a map|Regions)/);
}

export async function startDownload(services) {
  await openRegions(services);
  await findCardText('Download');
  await pressButton('Download Europe');
}

export async function startStalledDownload(services, server) {
  server.stallChunk(1);
  await startDownload(services);
  await waitForNetwork(() => expect(server.requestedChunkIndexes).toContain(1));
}

export function disconnectServer(services) {
  services.config = createFakeServices().config;
}
