import {cross, range} from 'd3-array';
import {tileIdToZxy} from 'pmtiles';

import {buildLabelLayers, rankLabels} from './buildLabelLayers';

function createLabel(name, overrides) {
  return {
    name,
    lat: 46,
    lon: 7.5,
    minZoom: 5.5,
    details: {kind: 'desert'},
    ...overrides,
  };
}

function listZooms(labels, name) {
  return [...buildLabelLayers(rankLabels(labels), () => [])]
    .filter(([, {features}]) =>
      features.some(({properties}) => properties.name === name),
    )
    .map(([tileId]) => tileIdToZxy(tileId)[0]);
}

it('stores a label in one tile of each zoom from its minimum', () => {
  expect(listZooms([createLabel('A')], 'A')).toEqual([5, 6, 7, 8]);
});

it('stores an island one zoom early', () => {
  const island = createLabel('A', {details: {kind: 'island'}});

  expect(listZooms([island], 'A')[0]).toBe(4);
});

it('omits a label above its maximum zoom', () => {
  expect(listZooms([createLabel('A', {maxTileZoom: 6})], 'A')).toEqual([5, 6]);
});

it('stores a polar label in the last zoom that its latitude has', () => {
  expect(listZooms([createLabel('A', {lat: 78, minZoom: 8})], 'A')).toContain(
    7,
  );
});

it('drops the less important of two adjacent labels of one kind', () => {
  expect(
    listZooms(
      [createLabel('Minor', {minZoom: 7}), createLabel('Major')],
      'Minor',
    ),
  ).toEqual([]);
});

it('keeps adjacent labels of different kinds', () => {
  const labels = [
    createLabel('Major'),
    createLabel('Minor', {minZoom: 7, details: {kind: 'range'}}),
  ];

  expect(listZooms(labels, 'Minor')).toEqual([7, 8]);
});

it('keeps a remote village in a tile that larger towns fill', () => {
  const details = {kind: 'city'};
  const towns = cross(
    range(45.1, 45.85, 0.05),
    range(7.05, 8.4, 0.1),
    (lat, lon) => createLabel('Town', {lat, lon, details}),
  );
  const village = createLabel('Village', {lat: 46.05, minZoom: 8, details});

  expect(listZooms([...towns, village], 'Village')).toEqual([8]);
});

it('stores the anchors of one area as one feature', () => {
  const anchors = rankLabels([createLabel('A'), createLabel('A', {lon: 60})]);

  const {features} = buildLabelLayers([], () => anchors).get(0);

  expect(features).toHaveLength(1);
});
