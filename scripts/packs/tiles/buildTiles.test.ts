import {gunzipSync} from 'node:zlib';
import {VectorTile} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';
import sharp from 'sharp';

import {listTileAddresses} from '@/features/map/pack/tileAddress';
import {
  IMAGE_PROPERTY,
  LABEL_LAYER,
  PAINT_RULES,
} from '@/features/map/tileSchema';

import {
  createIslandSources,
  createWorldRaster,
} from '../../../test/packs/createIslandSources';
import {PATCH_VALUE_SCALE} from '../sources/readRasterSources';
import {buildTiles} from './buildTiles';
import {encodeLayers} from './encodeLayers';

const sources = createIslandSources();
const SUMMIT = {lat: 15, lon: 15};
const EAST_COAST = {lat: 15, lon: 20};
const OPEN_OCEAN = {lat: 15, lon: 60};

/** A 7,000 m plateau from 13° to 16.6° east and from 14.2° to 16° north. */
const PLATEAU_PATCH = {
  ...createWorldRaster(() => [
    Math.sqrt(7000) * PATCH_VALUE_SCALE,
    PATCH_VALUE_SCALE,
  ]),
  west: 13,
  north: 16,
  cellWidthDeg: 0.01,
  cellHeightDeg: 0.01,
};

async function buildLayers(
  {lat, lon},
  {zoom = 8, elevationPatch, pointLayers} = {},
) {
  const [tile] = listTileAddresses([lon, lat, lon, lat], zoom);
  const [data] = await buildTiles([{tile, pointLayers}], {
    ...sources,
    rasters: {...sources.rasters, elevationPatch},
  });
  return new VectorTile(new PbfReader(gunzipSync(data))).layers;
}

function getImageUri(layer) {
  return layer.feature(0).properties[IMAGE_PROPERTY];
}

async function readMiddleRowPixel(layer, widthFraction) {
  const image = sharp(Buffer.from(getImageUri(layer).split(',')[1], 'base64'));
  const {data, info} = await image
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  const [red, green, blue, alpha] = data.subarray(
    4 * Math.floor((info.height / 2 + widthFraction) * info.width),
  );
  return {red, green, blue, alpha};
}

it('an open-ocean tile has only water layers', async () => {
  expect(Object.keys(await buildLayers(OPEN_OCEAN))).toEqual([
    'ocean',
    expect.stringMatching(/^depth/),
  ]);
});

it('an inland tile has no ocean', async () => {
  expect(await buildLayers(SUMMIT)).not.toHaveProperty('ocean');
});

it('land is a hole in the ocean that ends at the coast', async () => {
  const [{x, y, zoom}] = listTileAddresses([20, 15, 20, 15], 8);
  const {ocean} = await buildLayers(EAST_COAST);

  const [, hole] = ocean.feature(0).toGeoJSON(x, y, zoom).geometry.coordinates;

  expect(Math.max(...hole.map(([lon]) => lon))).toBeCloseTo(EAST_COAST.lon, 3);
});

it.each([
  ['transparent on land', 0.54, 0],
  ['opaque offshore', 0.6, 255],
])('the seabed image is %s', async (_name, widthFraction, expectedAlpha) => {
  const {seabed} = await buildLayers(EAST_COAST, {zoom: 6});

  expect((await readMiddleRowPixel(seabed, widthFraction)).alpha).toBe(
    expectedAlpha,
  );
});

it('every layer of a coastal tile has a paint rule', async () => {
  expect(PAINT_RULES.map(({layer}) => layer)).toEqual(
    expect.arrayContaining(Object.keys(await buildLayers(EAST_COAST))),
  );
});

it.each(['contours', 'majorRoads'])(
  'adds %s only at close zoom',
  async layerName => {
    expect(Object.keys(await buildLayers(SUMMIT, {zoom: 8}))).toContain(
      layerName,
    );
    expect(Object.keys(await buildLayers(SUMMIT, {zoom: 6}))).not.toContain(
      layerName,
    );
  },
);

it('no depth band reaches the land', async () => {
  const {ocean, ...layers} = await buildLayers(EAST_COAST);
  const [, land] = ocean.feature(0).loadGeometry();

  const [bandWest] = layers.depth2.feature(0).bbox();

  expect(bandWest).toBeGreaterThan(Math.max(...land.map(({x}) => x)));
});

it('an elevation file above the snow line turns the green summit white', async () => {
  const builtIn = await buildLayers(SUMMIT);
  const patched = await buildLayers(SUMMIT, {elevationPatch: PLATEAU_PATCH});

  expect((await readMiddleRowPixel(builtIn.relief, 0.5)).blue).toBeLessThan(80);
  expect((await readMiddleRowPixel(patched.relief, 0.5)).blue).toBeGreaterThan(
    200,
  );
});

it('an elevation file does not change the relief outside its coverage', async () => {
  const builtIn = await buildLayers(EAST_COAST);
  const patched = await buildLayers(EAST_COAST, {
    elevationPatch: PLATEAU_PATCH,
  });

  expect(getImageUri(patched.relief)).toBe(getImageUri(builtIn.relief));
});

it('stores labels with their properties', async () => {
  const properties = {name: 'Zürich', rank: -3, minZoom: 4.5, isCapital: false};
  const pointLayers = encodeLayers([
    {
      name: LABEL_LAYER,
      features: [{type: 'point', paths: [[1, 2]], properties}],
    },
  ]);

  const layers = await buildLayers(SUMMIT, {pointLayers});

  expect(layers[LABEL_LAYER].feature(0).properties).toEqual(properties);
});
