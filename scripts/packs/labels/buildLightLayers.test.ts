import {clusterLights} from './buildLightLayers';

function createCity(lon, population) {
  return {lat: 50.5, lon, details: {kind: 'city', population}};
}

it('merges the cities of a cell into one brighter light at the largest', () => {
  expect(
    clusterLights([createCity(7.2, 300_000), createCity(7.6, 500_000)], 1),
  ).toEqual([{lat: 50.5, lon: 7.6, brightness: 3}]);
});

it('a village gives no light at a coarse scale', () => {
  expect(clusterLights([createCity(7.2, 2000)], 1)).toEqual([]);
});
