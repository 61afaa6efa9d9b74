import {extent} from 'd3-array';
import {geoOrthographic} from 'd3-geo';

import {createGlobeProjection, getRotationAngles} from './globeProjection';
import {convertToGlobeUnits} from './globeTile';
import {PATH_UNITS_PER_POINT, projectPart} from './projectPart';

const CAMERA = {center: {lat: 30, lon: 170}, upBearingDeg: 25};
const RADIUS_PT = 400;
const PROJECTION = createGlobeProjection(CAMERA, {
  center: {x: 0, y: 0},
  radiusPt: RADIUS_PT,
});
const NEAR_POSITION = {lat: 20, lon: -160};
const FAR_POSITION = {lat: 0, lon: -60};

function projectLine(positions) {
  const vertices = positions.map(convertToGlobeUnits);
  const [minX, maxX] = extent(vertices, ({x}) => x);
  const [minY, maxY] = extent(vertices, ({y}) => y);
  const part = {
    coordinates: Int16Array.from(vertices.flatMap(({x, y}) => [x, y])),
    isClosed: false,
    bounds: {x: minX, y: minY, width: maxX - minX, height: maxY - minY},
  };
  return projectPart(part, PROJECTION);
}

it('agrees with the orthographic projection of d3-geo', () => {
  const projectWithD3 = geoOrthographic()
    .rotate(getRotationAngles(CAMERA))
    .scale(RADIUS_PT * PATH_UNITS_PER_POINT)
    .translate([0, 0]);
  const expected = projectWithD3([NEAR_POSITION.lon, NEAR_POSITION.lat]);

  expect([...projectLine([NEAR_POSITION]).coordinates]).toEqual(
    expected.map(Math.round),
  );
});

it('moves a vertex of the far side onto the limb', () => {
  const [, , x, y] = projectLine([NEAR_POSITION, FAR_POSITION]).coordinates;

  expect(Math.hypot(x, y) / PATH_UNITS_PER_POINT).toBeCloseTo(RADIUS_PT, 0);
});

it('drops a part that lies wholly on the far side', () => {
  expect(projectLine([FAR_POSITION, {lat: -40, lon: 10}])).toBeNull();
});
