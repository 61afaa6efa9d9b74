import {screen, within} from '@testing-library/react-native';

import {emitFix} from '../emitFixes';
import {CRUISE, seedActiveFlight} from '../factories/flights';
import {ALPINE_POSITION, createPackBytes, RELIEF_URI} from '../factories/packs';
import {seedInstalledRegion} from '../factories/regions';
import {createFakeServices} from '../fakes/createFakeServices';
import {layOutMaps, listMapImageUris, listMapTexts} from '../mapQueries';
import {renderApp} from '../renderApp';

const COORDINATE_LABEL_LINES = expect.arrayContaining(['46°N', '7°30′E']);

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
});

afterEach(() => {
  jest.restoreAllMocks();
});

async function flyOverAlps({packBytes, pageLock = 'close'}) {
  const services = createFakeServices();
  if (packBytes) {
    seedInstalledRegion(services, {bytes: packBytes});
  }
  seedActiveFlight(services, {pageLock});
  await renderApp(services);
  await emitFix(services, {position: ALPINE_POSITION, ...CRUISE});
  await layOutMaps();
}

describe('the map without a network', () => {
  it('labels a city, a river and a mountain from the installed pack', async () => {
    await flyOverAlps({packBytes: createPackBytes()});

    expect(listMapTexts()).toEqual(
      expect.arrayContaining(['Sion', 'Rhône', 'Matterhorn']),
    );
  });

  it('draws the relief of the installed pack', async () => {
    await flyOverAlps({packBytes: createPackBytes()});

    expect(listMapImageUris()).toEqual([RELIEF_URI]);
  });

  it('tags both ends of the route', async () => {
    await flyOverAlps({packBytes: createPackBytes(), pageLock: 'far'});

    const map = within(screen.getByRole('img', {name: /^Map of the route/}));
    expect(map.getAllByText(/^(London|Rome)$/)).toHaveLength(2);
  });

  it('shows a labelled grid when no region is installed', async () => {
    await flyOverAlps({packBytes: null});

    expect(listMapTexts()).toEqual(COORDINATE_LABEL_LINES);
  });

  it('shows a labelled grid when the pack is unreadable', async () => {
    await flyOverAlps({packBytes: new Uint8Array(1000)});

    expect(listMapTexts()).toEqual(COORDINATE_LABEL_LINES);
  });
});
