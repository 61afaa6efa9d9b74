import {range, sum} from 'd3-array';
import {geoContains} from 'd3-geo';

import {convertToGlobeUnits} from '@/features/map/globe/globeTile';
import {
  GLOBE_UNITS_PER_DEGREE,
  MAX_GLOBE_FEATURE_VERTEX_COUNT,
} from '@/features/map/tileSchema';

import {CELL_SAMPLE_COUNT, SAMPLES_PER_DEGREE} from './sampleGlobeCell';
import {traceGlobeTint} from './traceGlobeTint';

function traceCell(northWest, calculateValue) {
  const samples = range(CELL_SAMPLE_COUNT ** 2).map(index => ({
    lon: northWest.lon + (index % CELL_SAMPLE_COUNT) / SAMPLES_PER_DEGREE,
    lat:
      northWest.lat -
      Math.floor(index / CELL_SAMPLE_COUNT) / SAMPLES_PER_DEGREE,
  }));
  return traceGlobeTint(
    {surface: 'ocean', calculateValue},
    samples,
    convertToGlobeUnits(northWest),
  );
}

function filterContainedPoints(rings, points) {
  const coordinates = rings.map(ring =>
    range(0, ring.length, 2).map(index => [
      ring[index] / GLOBE_UNITS_PER_DEGREE - 180,
      90 - ring[index + 1] / GLOBE_UNITS_PER_DEGREE,
    ]),
  );
  return points.filter(point =>
    geoContains({type: 'Polygon', coordinates}, point),
  );
}

it('d3-geo fills a tint but neither its hole nor the rest of the sphere', () => {
  const rings = traceCell(
    {lat: 15, lon: 0},
    ({lat, lon}) => Math.hypot(lat - 7, lon - 7) - 3,
  );

  expect(
    filterContainedPoints(rings, [
      [1, 1],
      [7, 7],
      [100, 0],
    ]),
  ).toEqual([[1, 1]]);
});

it.each([
  [90, 89.9],
  [-75, -89.9],
])('the cell below %d° reaches latitude %d°', (north, lat) => {
  const rings = traceCell({lat: north, lon: 165}, () => 1);

  expect(
    filterContainedPoints(rings, [
      [172, lat],
      [0, 0],
    ]),
  ).toEqual([[172, lat]]);
});

it('coarsens a detailed cell until it fits the vertex limit', () => {
  const rings = traceCell(
    {lat: 15, lon: 0},
    ({lat, lon}) => Math.sin(6 * lat) * Math.sin(6 * lon) + 0.3,
  );

  const vertexCount = sum(rings, ring => ring.length / 2);

  expect(vertexCount).toBeGreaterThan(0);
  expect(vertexCount).toBeLessThanOrEqual(MAX_GLOBE_FEATURE_VERTEX_COUNT);
});
