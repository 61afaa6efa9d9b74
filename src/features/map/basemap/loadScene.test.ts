import {ALPINE_LABELS, ALPINE_POSITION} from '../../../../test/factories/packs';
import {FakeMapSource} from '../../../../test/fakes/FakeMapSource';
import {containsPoint, expandRect} from '../geometry';
import {createLocalProjection} from '../viewport/closeViewport';
import {loadScene} from './loadScene';

const AREA = {x: -600, y: -400, width: 1200, height: 800};

function createViewport(options = {}) {
  const projection = createLocalProjection({
    center: ALPINE_POSITION,
    centerPoint: {x: 0, y: 0},
    pointsPerNm: 20,
    pixelRatio: 2,
    ...options,
  });
  return {projection, area: AREA};
}

const listLayers = scene =>
  scene.tiles.flatMap(tile => tile.shapes.map(shape => shape.rule.layer));
const listNames = scene => scene.labels.map(label => label.name);

it.each([
  ['the Alps', ALPINE_POSITION],
  ['the antimeridian', {lat: -17, lon: 180}],
])('overlaps its tiles across the whole width at %s', async (_, center) => {
  const {tiles} = await loadScene(
    new FakeMapSource(),
    createViewport({center}),
    null,
  );

  const uncoveredXs = Array.from(
    {length: AREA.width},
    (_, index) => AREA.x + index,
  ).filter(
    x =>
      !tiles.some(tile =>
        containsPoint(expandRect(tile.bounds, -0.5), {x, y: 0}),
      ),
  );
  expect(uncoveredXs).toEqual([]);
});

it.each([1, 2, 2.625, 3.5])(
  'keeps each bitmap to about 1024 pixels at pixel ratio %d',
  async pixelRatio => {
    const {tiles} = await loadScene(
      new FakeMapSource(),
      createViewport({pixelRatio}),
      null,
    );

    expect(tiles[0].bounds.width * pixelRatio).toBeLessThan(1032);
  },
);

it('reuses the tiles of the previous scene', async () => {
  const source = new FakeMapSource();
  const viewport = createViewport();
  const previous = await loadScene(source, viewport, null);

  const scene = await loadScene(
    source,
    {...viewport, area: expandRect(AREA, 500)},
    previous,
  );

  expect(previous.tiles.filter(tile => !scene.tiles.includes(tile))).toEqual(
    [],
  );
});

it('reuses no tile of another pack', async () => {
  const viewport = createViewport();
  const previous = await loadScene(new FakeMapSource(), viewport, null);

  const scene = await loadScene(new FakeMapSource(), viewport, previous);

  expect(previous.tiles.filter(tile => scene.tiles.includes(tile))).toEqual([]);
});

it('fills and outlines a layer with one shape', async () => {
  const paths = [[0, 0, 4096, 0, 4096, 4096, 0, 4096, 0, 0]];
  const extraLayers = [{name: 'ocean', features: [{type: 'polygon', paths}]}];

  const {tiles} = await loadScene(
    new FakeMapSource({extraLayers}),
    createViewport(),
    null,
  );

  expect(
    tiles[0].shapes.filter(shape => shape.rule.layer === 'ocean'),
  ).toMatchObject([{rule: {type: 'fill'}, outline: {type: 'line'}}]);
});

it('draws no image from the network', async () => {
  const source = new FakeMapSource({
    reliefUri: 'https://example.invalid/relief.png',
  });

  const scene = await loadScene(source, createViewport(), null);

  expect(new Set(listLayers(scene))).toEqual(new Set(['lakes', 'rivers']));
});

it('omits a town below its minZoom', async () => {
  const [city] = ALPINE_LABELS;
  const town = {...city, name: 'Vex', minZoom: 8};
  const source = new FakeMapSource({labels: [city, town]});

  const scene = await loadScene(source, createViewport({pointsPerNm: 1}), null);

  expect(listNames(scene)).toEqual(['Sion']);
});

it('labels a town below its minZoom when no city is near', async () => {
  const town = {...ALPINE_LABELS[0], name: 'Vex', minZoom: 8};
  const source = new FakeMapSource({labels: [town]});

  const scene = await loadScene(source, createViewport({pointsPerNm: 1}), null);

  expect(listNames(scene)).toEqual(['Vex']);
});

it('labels a coordinate grid without a pack', async () => {
  const viewport = createViewport({center: {lat: -33.4, lon: -70.8}});

  expect(listNames(await loadScene(null, viewport, null))).toContain(
    '33°40′S 71°W',
  );
});

it('labels coordinates over open sea', async () => {
  const viewport = createViewport({center: {lat: 50, lon: -30}});

  const scene = await loadScene(new FakeMapSource(), viewport, null);

  expect(listNames(scene)).toContain('50°N 30°W');
});

it.each([3, 5])(
  'draws the grid over tiles of zoom %i outside the installed region',
  async zoom => {
    const source = {
      getTiles: bbox => new FakeMapSource().getTiles(bbox, zoom),
    };

    const scene = await loadScene(source, createViewport(), null);

    expect([...new Set(listLayers(scene))]).toEqual(['relief', 'grid']);
  },
);

it('draws the grid when no tile is readable', async () => {
  const scene = await loadScene(
    {getTiles: async () => []},
    createViewport(),
    null,
  );

  expect(new Set(listLayers(scene))).toEqual(new Set(['grid']));
});

it.each([85.1, 87.9, 90, -89])('draws the grid at latitude %d', async lat => {
  const viewport = createViewport({center: {lat, lon: 20}});

  const scene = await loadScene(new FakeMapSource(), viewport, null);

  expect(new Set(listLayers(scene))).toEqual(new Set(['grid']));
});
