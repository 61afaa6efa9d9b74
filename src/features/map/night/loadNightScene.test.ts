import {pairs} from 'd3-array';

import {
  AIRPORT_POSITIONS,
  createFitInput,
  createGlobeLayers,
  createGlobeViewport,
} from '../../../../test/factories/globe';
import {FakeMapSource} from '../../../../test/fakes/FakeMapSource';
import {LIGHT_LAYER} from '../tileSchema';
import {updateRouteFit} from '../viewport/routeViewport';
import {TWILIGHT_PATH_OPACITY} from './buildTwilightPaths';
import {loadNightScene} from './loadNightScene';

const {EGLF, KTEB, LIRA} = AIRPORT_POSITIONS;
const NADI = {lat: -17.755, lon: 177.443};
const APIA = {lat: -13.83, lon: -172.008};

const GLOBE = createGlobeViewport('KTEB-EGLF');
const FLAT_MAP = updateRouteFit(null, createFitInput('EGLF-LIRA')).viewport;
const TILE_LIGHTS = {
  name: LIGHT_LAYER,
  features: [
    {type: 'point', paths: [[2048, 2048]], properties: {brightness: 2}},
  ],
};

function createSource() {
  return new FakeMapSource({
    extraLayers: [...createGlobeLayers(), TILE_LIGHTS],
  });
}

function loadNight(
  viewport,
  instant,
  source = createSource(),
  previous = null,
) {
  return loadNightScene(
    source,
    {...viewport, timeMs: Date.parse(instant)},
    previous,
  );
}

function isInsidePath(path, {x, y}) {
  const edges = path.match(/M[^Z]+/g).flatMap(ring => {
    const vertices = ring
      .slice(1)
      .split('L')
      .map(pair => pair.split(',').map(Number));
    return pairs([...vertices, vertices[0]]);
  });
  const crossings = edges.filter(
    ([[fromX, fromY], [toX, toY]]) =>
      fromY > y !== toY > y &&
      x < fromX + ((toX - fromX) * (y - fromY)) / (toY - fromY),
  );
  return crossings.length % 2 === 1;
}

function getShadeOpacity({twilightPaths, viewport}, position) {
  const point = viewport.projection.project(position);
  const pathCount = twilightPaths.filter(path =>
    isInsidePath(path, point),
  ).length;
  return 1 - (1 - TWILIGHT_PATH_OPACITY) ** pathCount;
}

function countLights({lightTiles}) {
  const shapes = lightTiles.flatMap(tile => tile.shapes);
  return new Set(shapes.flatMap(shape => shape.data.match(/M[^M]+/g))).size;
}

describe('on the globe', () => {
  it('shades London but not New York on a January evening', async () => {
    const scene = await loadNight(GLOBE, '2027-01-08T19:30Z');

    expect(getShadeOpacity(scene, EGLF)).toBeGreaterThan(0.6);
    expect(getShadeOpacity(scene, KTEB)).toBe(0);
  });

  it('shades the North Pole at noon in December', async () => {
    const scene = await loadNight(GLOBE, '2026-12-21T12:00Z');

    expect(getShadeOpacity(scene, {lat: 90, lon: 0})).toBeGreaterThan(0.6);
  });

  it.each([
    ['no city by day', '2027-01-08T14:00Z', 0],
    ['Paris alone in its evening', '2027-01-08T19:30Z', 1],
    ['Paris and New York at night', '2027-01-09T02:00Z', 2],
  ])('lights %s', async (_name, instant, expectedCount) => {
    expect(countLights(await loadNight(GLOBE, instant))).toBe(expectedCount);
  });
});

describe('on the flat map', () => {
  it('draws nothing by day', async () => {
    const scene = await loadNight(FLAT_MAP, '2027-06-01T12:00Z');

    expect(scene).toMatchObject({twilightPaths: [], lightTiles: []});
  });

  it('deepens the shade gradually through the twilight', async () => {
    const scene = await loadNight(FLAT_MAP, '2027-03-20T18:00Z');

    const opacities = [-2, 4, 8, 20].map(lon =>
      getShadeOpacity(scene, {lat: 46, lon}),
    );

    expect(pairs(opacities).filter(([west, east]) => west >= east)).toEqual([]);
  });

  it('leaves the map visible through the deepest night', async () => {
    const scene = await loadNight(FLAT_MAP, '2027-01-08T23:00Z');

    expect(getShadeOpacity(scene, LIRA)).toBeCloseTo(0.7, 1);
  });

  it('shades both sides of the antimeridian', async () => {
    const input = createFitInput('EGLF-LIRA', {
      origin: NADI,
      destination: APIA,
    });
    const scene = await loadNight(
      updateRouteFit(null, input).viewport,
      '2027-01-08T12:00Z',
    );

    expect(getShadeOpacity(scene, NADI)).toBeGreaterThan(0.6);
    expect(getShadeOpacity(scene, APIA)).toBeGreaterThan(0.6);
  });

  it('shows the lights of its tiles at night', async () => {
    expect(
      countLights(await loadNight(FLAT_MAP, '2027-01-08T23:00Z')),
    ).toBeGreaterThan(0);
  });

  it('reads no tile when only the time changes', async () => {
    const source = createSource();
    const previous = await loadNight(FLAT_MAP, '2027-01-08T23:00Z', source);
    const getTiles = jest.spyOn(source, 'getTiles');

    await loadNight(FLAT_MAP, '2027-01-08T23:01Z', source, previous);

    expect(getTiles).not.toHaveBeenCalled();
  });
});
