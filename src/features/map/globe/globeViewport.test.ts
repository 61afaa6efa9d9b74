import {cross, pairs} from 'd3-array';
import fc from 'fast-check';

import {sampleGreatCircle} from '@/utils/geo';

import {
  AIRPORT_POSITIONS,
  createFitInput,
  createGlobeViewport,
  createRoute,
  LONG_ROUTE_NAMES,
} from '../../../../test/factories/globe';
import {
  PHONE_LAYOUT,
  TABLET_LAYOUT,
} from '../../../../test/factories/mapLayouts';
import {containsPoint, getFreeArea} from '../geometry';
import {updateGlobeFit} from './globeViewport';

const LAYOUTS = {phone: PHONE_LAYOUT, tablet: TABLET_LAYOUT};
const {KEWR, RJTT, WSSS} = AIRPORT_POSITIONS;
const PACIFIC_WAYPOINTS = [WSSS, RJTT, {lat: 63, lon: -150}, KEWR];

function isInFreeArea({viewport, frame: {layout}}, position) {
  const point = viewport.projection.project(position);
  return (
    point !== null &&
    containsPoint(getFreeArea(layout.size, layout.insets), point)
  );
}

function simulateFlight(waypoints, input) {
  const positions = pairs(waypoints).flatMap(([from, to]) =>
    sampleGreatCircle(from, to, 50),
  );
  let fit = null;
  return positions.map((position, index) => {
    fit = updateGlobeFit(fit, {
      ...input,
      position,
      trail: positions.slice(0, index),
    });
    return {viewport: fit.viewport, isVisible: isInFreeArea(fit, position)};
  });
}

describe.each(cross(LONG_ROUTE_NAMES, Object.keys(LAYOUTS)))(
  '%s on a %s',
  (routeName, deviceName) => {
    const input = createFitInput(routeName, {layout: LAYOUTS[deviceName]});
    const steps = simulateFlight([input.origin, input.destination], input);

    it('keeps the aircraft clear of the panels', () => {
      expect(steps.filter(step => !step.isVisible)).toHaveLength(0);
    });

    it('projects the globe once', () => {
      expect(new Set(steps.map(step => step.viewport)).size).toBe(1);
    });
  },
);

describe('a flight far off the great circle', () => {
  const steps = simulateFlight(PACIFIC_WAYPOINTS, createFitInput('WSSS-KEWR'));

  it('keeps the aircraft clear of the panels', () => {
    expect(steps.filter(step => !step.isVisible)).toHaveLength(0);
  });

  it('projects the globe at most 4 times', () => {
    expect(new Set(steps.map(step => step.viewport)).size).toBeLessThanOrEqual(
      4,
    );
  });
});

it('keeps the aircraft visible between antipodal airports', () => {
  const input = createFitInput('LEMD-NZWN');

  const steps = simulateFlight([input.origin, input.destination], input);

  expect(steps.filter(step => !step.isVisible)).toHaveLength(0);
});

it('shows the aircraft on the near side for any route and position', () => {
  const anyPosition = fc.record({
    lat: fc.integer({min: -90, max: 90}),
    lon: fc.integer({min: -180, max: 180}),
  });

  fc.assert(
    fc.property(
      anyPosition,
      anyPosition,
      anyPosition,
      (origin, destination, position) => {
        const fit = updateGlobeFit(null, {
          origin,
          destination,
          position,
          trail: [],
          layout: PHONE_LAYOUT,
        });

        expect(isInFreeArea(fit, position)).toBe(true);
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

it.each(LONG_ROUTE_NAMES)('leaves sky above the globe of %s', routeName => {
  const {center, radiusPt} = createGlobeViewport(routeName).projection.disc;

  expect(center.y - radiusPt).toBeGreaterThan(0);
});

it('keeps north up over the Atlantic', () => {
  const {project, disc} = createGlobeViewport('KTEB-EGLF').projection;

  const pole = project({lat: 90, lon: 0});

  expect(pole.x).toBeCloseTo(disc.center.x);
  expect(pole.y).toBeLessThan(disc.center.y);
});

it('lays a polar route across a landscape screen', () => {
  const {origin, destination} = createRoute('WSSS-KEWR');
  const {project} = createGlobeViewport('WSSS-KEWR').projection;

  expect(project(origin).y).toBeCloseTo(project(destination).y);
});
