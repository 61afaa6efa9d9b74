import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';

import {AppProviders} from '@/components/AppProviders';
import {DEFAULT_SETTINGS} from '@/models/Settings';

import {
  ALPINE_LABELS,
  ALPINE_POSITION,
  createPackBytes,
} from '../../../test/factories/packs';
import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  layOutMaps,
  listMapTexts,
  TILE_LOAD_DURATION_MS,
} from '../../../test/mapQueries';
import {advanceTime} from '../../../test/renderApp';
import {CloseMap} from './CloseMap';

const PISA = {
  ...ALPINE_LABELS[0],
  name: 'Pisa',
  position: {lat: 43.7, lon: 10.4},
};
const AIRCRAFT_NEAR_PISA = {
  position: {lat: 43.9, lon: 10.4},
  trackDeg: 140,
  type: 'jet',
  isStale: false,
};

function createMap(overrides = {}) {
  return (
    <CloseMap
      origin={{name: 'Evolène', ...ALPINE_POSITION}}
      destination={{name: 'Rome', lat: 41.8, lon: 12.6}}
      trail={[]}
      aircraft={null}
      units={DEFAULT_SETTINGS.units}
      insets={{top: 0, right: 0, bottom: 0, left: 0}}
      obstacles={[]}
      isActive
      {...overrides}
    />
  );
}

async function renderMap(overrides) {
  const services = createFakeServices();
  seedInstalledRegion(services, {
    bytes: createPackBytes({labels: [...ALPINE_LABELS, PISA]}),
  });
  const readBytes = jest.spyOn(services.fileStore, 'readBytes');
  await renderAsync(createMap(overrides), {
    wrapper: ({children}) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  await layOutMaps();
  return {readBytes};
}

it('shows the origin before the first fix', async () => {
  await renderMap();

  expect(screen.getByText('Evolène')).toBeOnTheScreen();
});

it('shows the scale in the chosen unit', async () => {
  await renderMap({units: {...DEFAULT_SETTINGS.units, distanceUnit: 'km'}});

  expect(screen.getByText('10 km')).toBeOnTheScreen();
});

it('reads no tile while it is inactive', async () => {
  const {readBytes} = await renderMap({isActive: false});

  expect(readBytes).not.toHaveBeenCalled();
});

it('keeps the previous scene while the tiles after a jump load', async () => {
  const {readBytes} = await renderMap();
  readBytes.mockReturnValue(new Promise(() => {}));

  await screen.rerenderAsync(createMap({aircraft: AIRCRAFT_NEAR_PISA}));
  await advanceTime(TILE_LOAD_DURATION_MS);

  expect(listMapTexts()).toContain('Sion');
});

it('ends at the latest of several jumps during one load', async () => {
  await renderMap();
  const position = {lat: 45, lon: 9};

  await screen.rerenderAsync(
    createMap({aircraft: {...AIRCRAFT_NEAR_PISA, position}}),
  );
  await screen.rerenderAsync(createMap({aircraft: AIRCRAFT_NEAR_PISA}));
  await advanceTime(TILE_LOAD_DURATION_MS);
  await advanceTime(TILE_LOAD_DURATION_MS);

  expect(listMapTexts()).toContain('Pisa');
});

describe('after a rotation', () => {
  beforeEach(async () => {
    await renderMap();
    await fireEventAsync(screen.getByRole('img'), 'layout', {
      nativeEvent: {layout: {width: 1334, height: 750}},
    });
  });

  it('shows no label on the enlarged previous tiles', () => {
    expect(listMapTexts()).toEqual([]);
  });

  it('shows the labels once the new tiles have loaded', async () => {
    await advanceTime(TILE_LOAD_DURATION_MS);

    expect(listMapTexts()).toContain('Sion');
  });
});
