import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';

import {AppProviders} from '@/components/AppProviders';
import {DEFAULT_SETTINGS} from '@/models/Settings';

import {
  AIRPORT_POSITIONS,
  createGlobeLayers,
} from '../../../test/factories/globe';
import {createPackBytes} from '../../../test/factories/packs';
import {seedInstalledRegion} from '../../../test/factories/regions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {
  layOutMaps,
  listMapTexts,
  TILE_LOAD_DURATION_MS,
} from '../../../test/mapQueries';
import {advanceTime} from '../../../test/renderApp';
import {RouteMap} from './RouteMap';

describe('the globe just after an orientation change', () => {
  beforeEach(async () => {
    const services = createFakeServices();
    seedInstalledRegion(services, {
      bytes: createPackBytes({extraLayers: createGlobeLayers()}),
    });
    await renderAsync(
      <AppProviders services={services}>
        <RouteMap
          origin={{name: 'New York', ...AIRPORT_POSITIONS.KTEB}}
          destination={{name: 'London', ...AIRPORT_POSITIONS.EGLF}}
          trail={[]}
          aircraft={null}
          units={DEFAULT_SETTINGS.units}
          insets={{top: 0, right: 0, bottom: 0, left: 0}}
          obstacles={[]}
          isActive
        />
      </AppProviders>,
    );
    await layOutMaps({width: 834, height: 1194});
    await fireEventAsync(screen.getByRole('img'), 'layout', {
      nativeEvent: {layout: {width: 1194, height: 834}},
    });
  });

  it('drops the scene of the previous orientation', () => {
    expect(listMapTexts()).not.toContain('GREENLAND');
  });

  it('shows the route while the new scene loads', () => {
    expect(screen.getByText('London')).toBeVisible();
  });

  it('shows the new scene once it has loaded', async () => {
    await advanceTime(TILE_LOAD_DURATION_MS);

    expect(listMapTexts()).toContain('GREENLAND');
  });
});
