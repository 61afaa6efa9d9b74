import {interpolatePosition, sampleGreatCircle} from '@/utils/geo';

import {
  createScreenProjection,
  TABLET_SCREEN,
} from '../../../../test/factories/mapLayouts';
import {measureDistance} from '../geometry';
import {updateProjectedTrail} from './projectTrail';

const NEW_YORK = {lat: 40.85, lon: -74.06};
const LONDON = {lat: 51.28, lon: -0.78};
const PROJECTION = createScreenProjection({lat: 48, lon: -37}, 0.3);
const POSITIONS = sampleGreatCircle(NEW_YORK, LONDON, 1);

function projectTrail(previous, positions, projection = PROJECTION) {
  return updateProjectedTrail(previous, positions, projection, TABLET_SCREEN);
}

it('follows the great circle across a gap', () => {
  const midpoint = PROJECTION.project(
    interpolatePosition(NEW_YORK, LONDON, 0.5),
  );

  const {segments} = projectTrail(null, [NEW_YORK, LONDON]);

  expect(
    Math.min(...segments.map(([from]) => measureDistance(from, midpoint))),
  ).toBeLessThan(5);
});

it('projects only the appended position of a long trail', () => {
  const projection = {...PROJECTION, project: jest.fn(PROJECTION.project)};
  const previous = projectTrail(null, POSITIONS.slice(0, -1), projection);
  projection.project.mockClear();

  projectTrail(previous, POSITIONS, projection);

  expect(projection.project).toHaveBeenCalledTimes(1);
});

it('gives the same paths incrementally as in one pass', () => {
  const previous = projectTrail(null, POSITIONS.slice(0, 1000));

  expect(projectTrail(previous, POSITIONS).paths).toEqual(
    projectTrail(null, POSITIONS).paths,
  );
});

it('reprojects the whole trail after it was thinned', () => {
  const thinned = POSITIONS.filter((_, index) => index % 7 === 0);

  expect(projectTrail(projectTrail(null, POSITIONS), thinned).paths).toEqual(
    projectTrail(null, thinned).paths,
  );
});

it('breaks the line where the projection hides a position', () => {
  const projection = {
    pointsPerNm: 1,
    project: ({lon}) => (lon === 0.1 ? null : {x: lon * 1000, y: 0}),
  };
  const positions = [0, 0.1, 0.2, 0.3].map(lon => ({lat: 0, lon}));

  expect(projectTrail(null, positions, projection).segments).toEqual([
    [
      {x: 200, y: 0},
      {x: 300, y: 0},
    ],
  ]);
});
