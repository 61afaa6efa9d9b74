import {writeArrayBuffer} from 'geotiff';

import {setUpTemporaryDirectory} from '../../../test/packs/temporaryDirectory';
import {readElevationFile} from './readElevationFile';
import {PATCH_VALUE_SCALE} from './readRasterSources';

const {writeFile} = setUpTemporaryDirectory();

function encodeGeoTiff(elevationsM, tags = {}) {
  return Buffer.from(
    writeArrayBuffer(new Float32Array(elevationsM), {
      width: 2,
      height: 2,
      GeographicTypeGeoKey: 4326,
      ModelPixelScale: [0.5, 0.25, 0],
      ModelTiepoint: [0, 0, 0, 11, 48, 0],
      ...tags,
    }),
  );
}

function readGeoTiff(elevationsM, tags) {
  return readElevationFile(
    writeFile('dem.tif', encodeGeoTiff(elevationsM, tags)),
  );
}

function getChannel({values}, channel) {
  return [...values]
    .filter((_, index) => index % 2 === channel)
    .map(value => value / PATCH_VALUE_SCALE);
}

it('converts metres to root metres', async () => {
  expect(getChannel(await readGeoTiff([100, 400, 900, 2500]), 0)).toEqual([
    10, 20, 30, 50,
  ]);
});

it('clamps land below sea level to 0', async () => {
  expect(getChannel(await readGeoTiff([100, 100, 100, -28]), 0)).toEqual([
    10, 10, 10, 0,
  ]);
});

it('reads the north-west corner', async () => {
  expect(await readGeoTiff([1, 1, 1, 1])).toMatchObject({west: 11, north: 48});
});

it('reads the cell size', async () => {
  expect(await readGeoTiff([1, 1, 1, 1])).toMatchObject({
    cellWidthDeg: 0.5,
    cellHeightDeg: 0.25,
  });
});

it('moves a PixelIsPoint grid by half a cell', async () => {
  expect(
    await readGeoTiff([1, 1, 1, 1], {GTRasterTypeGeoKey: 2}),
  ).toMatchObject({west: 10.75, north: 48.125});
});

it('turns a south-up grid north-up', async () => {
  const patch = await readGeoTiff([1, 4, 9, 16], {
    ModelPixelScale: [0.5, -0.25, 0],
  });

  expect([patch.north, getChannel(patch, 0)]).toEqual([48.5, [3, 4, 1, 2]]);
});

it('no-data cells have no coverage', async () => {
  expect(
    getChannel(
      await readGeoTiff([100, -32768, NaN, -999], {GDAL_NODATA: '-999'}),
      1,
    ),
  ).toEqual([1, 0, 0, 0]);
});

it('names the coordinate system of a projected file', async () => {
  await expect(
    readGeoTiff([1, 1, 1, 1], {ProjectedCSTypeGeoKey: 3857}),
  ).rejects.toThrow('expected EPSG:4326, found EPSG:3857');
});

it('rejects a truncated file', async () => {
  const filePath = writeFile(
    'dem.tif',
    encodeGeoTiff([1, 4, 9, 16]).subarray(0, -8),
  );

  await expect(readElevationFile(filePath)).rejects.toThrow('truncated');
});

it('names the option and the path of a file that is not a GeoTIFF', async () => {
  const filePath = writeFile('dem.tif', 'text');

  await expect(readElevationFile(filePath)).rejects.toThrow(
    `--elevation-file '${filePath}': not a readable GeoTIFF`,
  );
});
