import {fireEventAsync, screen} from '@testing-library/react-native';

import {SECOND_MS} from '@/constants/time';

import {emitFix} from '../../../test/emitFixes';
import {ROME_CIAMPINO} from '../../../test/factories/airports';
import {CRUISE} from '../../../test/factories/flights';
import {
  AIRPORT_POSITIONS,
  createGlobeLayers,
} from '../../../test/factories/globe';
import {createPackBytes} from '../../../test/factories/packs';
import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  layOutMaps,
  listMapImageUris,
  listMapTexts,
  TILE_LOAD_DURATION_MS,
} from '../../../test/mapQueries';
import {advanceTime} from '../../../test/renderApp';
import {renderDisplay} from '../../../test/renderDisplay';

const TETERBORO = {
  ...ROME_CIAMPINO,
  ...AIRPORT_POSITIONS.KTEB,
  city: 'New York',
  cityPictureId: null,
};
const MIDNIGHT_MS = Date.parse('2027-01-09T00:00Z');

function createServicesWithPack() {
  const services = createFakeServices();
  services.device.isTablet = true;
  seedInstalledRegion(services, {
    bytes: createPackBytes({extraLayers: createGlobeLayers()}),
  });
  return services;
}

async function showMap(planOverrides, fixOptions?) {
  const services = createServicesWithPack();
  await renderDisplay({pageLock: 'far', ...planOverrides}, services);
  if (fixOptions) {
    await emitFix(services, fixOptions);
  }
  await layOutMaps();
}

function listShadePaths() {
  return screen
    .getByTestId('night-shade')
    .findAll(node => node.type === 'RNSVGPath')
    .map(path => path.props.d);
}

it('draws a transatlantic route on the globe', async () => {
  await showMap({destination: TETERBORO});

  expect(listMapTexts()).toContain('GREENLAND');
});

it('shows the coordinate grid in the close view above 85°', async () => {
  await showMap(
    {pageLock: 'close'},
    {...CRUISE, position: {lat: 87.9, lon: 15}},
  );

  expect(listMapTexts()).toContainEqual(expect.stringMatching(/^8[78]°.*N/));
});

it('shades the night by the clock before the first fix', async () => {
  jest.setSystemTime(MIDNIGHT_MS);

  await showMap({});

  expect(screen.getByTestId('night-shade')).toBeOnTheScreen();
});

it('shades the night by the time of the fix while the clock says day', async () => {
  await showMap({}, {t: Date.parse('2027-06-01T23:30Z')});

  expect(screen.getByTestId('night-shade')).toBeOnTheScreen();
});

it('leaves the coordinate grid unshaded at night', async () => {
  jest.setSystemTime(MIDNIGHT_MS);

  await renderDisplay({pageLock: 'far'});
  await layOutMaps();

  expect(listMapTexts()).toContainEqual(expect.stringMatching(/°N/));
  expect(screen.queryByTestId('night-shade')).toBeNull();
});

it('keeps the welcome page’s map in daylight', async () => {
  jest.setSystemTime(MIDNIGHT_MS);

  await showMap({welcomeEnabled: true});

  expect(
    screen
      .getByLabelText('Welcome page')
      .findAll(node => node.props.testID === 'night-shade'),
  ).toEqual([]);
});

it('moves the terminator once a minute', async () => {
  await showMap({destination: TETERBORO});
  const firstPaths = listShadePaths();

  await advanceTime(50 * SECOND_MS);
  await advanceTime(TILE_LOAD_DURATION_MS);
  expect(listShadePaths()).toEqual(firstPaths);

  await advanceTime(10 * SECOND_MS);
  await advanceTime(TILE_LOAD_DURATION_MS);
  expect(listShadePaths()).not.toEqual(firstPaths);
});

it('never draws the map in daylight while its night loads', async () => {
  jest.setSystemTime(MIDNIGHT_MS);
  await renderDisplay({pageLock: 'far'}, createServicesWithPack());
  await fireEventAsync(screen.getByLabelText(/^Map of the route/), 'layout', {
    nativeEvent: {layout: {width: 750, height: 1334}},
  });

  while (listMapImageUris().length === 0) {
    await advanceTime(1);
  }

  expect(screen.getByTestId('night-shade')).toBeOnTheScreen();
});
