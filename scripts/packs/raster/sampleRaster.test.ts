import {createWorldRaster} from '../../../test/packs/createIslandSources';
import {sampleRaster} from './sampleRaster';

it('interpolates every channel at the requested positions', () => {
  const raster = createWorldRaster(({lat, lon}) => [
    10 * (lon + 180),
    10 * (lat + 90),
  ]);

  const channels = sampleRaster(raster, {lons: [0, 0.3], lats: [10, 9.8]});

  expect(channels.map(samples => [...samples].map(Math.round))).toEqual([
    [1800, 1803, 1800, 1803],
    [1000, 1000, 998, 998],
  ]);
});

it('blends the two sides of the antimeridian', () => {
  const raster = createWorldRaster(({lon}) => [lon < 0 ? 100 : 200]);

  const [samples] = sampleRaster(raster, {lons: [180, 180.1], lats: [0, -0.1]});

  expect(samples[0]).toBeCloseTo(150);
});

it('is 0 outside a regional raster', () => {
  const raster = {
    ...createWorldRaster(() => [100]),
    cellWidthDeg: 0.01,
    cellHeightDeg: 0.01,
  };

  const [samples] = sampleRaster(raster, {lons: [0, 0.01], lats: [89, 88.99]});

  expect([...samples]).toEqual([0, 0, 0, 0]);
});
