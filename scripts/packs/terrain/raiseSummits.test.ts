import {createWorldRaster} from '../../../test/packs/createIslandSources';
import {measureSummits, raiseSummits} from './raiseSummits';

const ELEVATION_OF_2500_M = createWorldRaster(() => [150]);

function raiseProfile(elevationM) {
  const heights = new Float32Array([50, 50, 50]);
  raiseSummits(
    heights,
    {lons: [7.9, 8, 8.1], lats: [46]},
    measureSummits([{lat: 46, lon: 8, elevationM}], ELEVATION_OF_2500_M),
  );
  return [...heights].map(height => Math.round(height ** 2));
}

it('raises the ground to the height of a peak, only around it', () => {
  expect(raiseProfile(3600)).toEqual([2500, 3600, 2500]);
});

it('does not lower the ground to a peak below it', () => {
  expect(raiseProfile(2000)).toEqual([2500, 2500, 2500]);
});
