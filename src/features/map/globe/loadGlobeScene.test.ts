import {range} from 'd3-array';

import {
  ATLANTIC_COLOR,
  AUSTRALIA_COLOR,
  createBoxFeature,
  createGlobeLayers,
  createGlobeViewport,
} from '../../../../test/factories/globe';
import {FakeMapSource} from '../../../../test/fakes/FakeMapSource';
import {uniteRects} from '../geometry';
import {GLOBE_LAYERS} from '../tileSchema';
import {GLOBE_RULES} from './globeStyle';
import {loadGlobeScene} from './loadGlobeScene';

const SOURCE = new FakeMapSource({extraLayers: createGlobeLayers()});

function loadAtlanticScene(source, onError?) {
  return loadGlobeScene(
    source,
    createGlobeViewport('KTEB-EGLF'),
    null,
    onError,
  );
}

function listRules({tiles}) {
  return tiles.flatMap(tile => tile.shapes.map(shape => shape.rule));
}

function listLabelNames({labels}) {
  return labels.map(label => label.name);
}

it('draws the tints of the near side only', async () => {
  const colors = listRules(await loadAtlanticScene(SOURCE)).map(
    rule => rule.color,
  );

  expect(colors).toContain(ATLANTIC_COLOR);
  expect(colors).not.toContain(AUSTRALIA_COLOR);
});

it('draws the borders', async () => {
  expect(listRules(await loadAtlanticScene(SOURCE))).toContain(
    GLOBE_RULES.borders,
  );
});

it('joins the features of one tint in one path per tile', async () => {
  const features = range(3).map(() =>
    createBoxFeature([-41, 44, -40, 45], {color: ATLANTIC_COLOR, opacity: 1}),
  );
  const source = new FakeMapSource({
    extraLayers: [{name: GLOBE_LAYERS.tints, features}],
  });

  const rules = listRules(await loadAtlanticScene(source));

  expect(rules.filter(rule => rule.color === ATLANTIC_COLOR)).toHaveLength(1);
});

describe('labels', () => {
  it('include a major country of the near side', async () => {
    expect(listLabelNames(await loadAtlanticScene(SOURCE))).toContain(
      'Greenland',
    );
  });

  it('omit a country with a high minZoom', async () => {
    expect(listLabelNames(await loadAtlanticScene(SOURCE))).not.toContain(
      'Iceland',
    );
  });

  it('omit a country of the far side', async () => {
    expect(listLabelNames(await loadAtlanticScene(SOURCE))).not.toContain(
      'Australia',
    );
  });

  it('omit the grid coordinates when there is a pack', async () => {
    expect(listLabelNames(await loadAtlanticScene(SOURCE))).not.toContain(
      '30°N 30°W',
    );
  });
});

it('builds no tile where the screen shows only sky', async () => {
  const viewport = createGlobeViewport('EGLF-YSSY');

  const {tiles} = await loadGlobeScene(SOURCE, viewport, null);

  expect(tiles.map(tile => tile.key)).toContain('2/1');
  expect(tiles.map(tile => tile.key)).not.toContain('4/1');
});

it('crops its tiles to the screen', async () => {
  const {tiles, viewport} = await loadAtlanticScene(SOURCE);

  expect(tiles.map(tile => tile.bounds).reduce(uniteRects)).toEqual(
    viewport.area,
  );
});

it('draws the grid without a pack', async () => {
  expect(listRules(await loadAtlanticScene(null))).toContain(GLOBE_RULES.grid);
});

it('labels the grid coordinates without a pack', async () => {
  expect(listLabelNames(await loadAtlanticScene(null))).toContain('30°N 30°W');
});

describe('with a malformed layer', () => {
  const error = new Error('Malformed layer');
  const tile = {
    readFeatures() {
      throw error;
    },
  };
  const source = {getTiles: async () => [tile]};

  it('reports the error', async () => {
    const onError = jest.fn();

    await loadAtlanticScene(source, onError);

    expect(onError).toHaveBeenCalledWith(error);
  });

  it('falls back to the grid', async () => {
    const scene = await loadAtlanticScene(source, jest.fn());

    expect(listRules(scene)).toContain(GLOBE_RULES.grid);
  });
});
