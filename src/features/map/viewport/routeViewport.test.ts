import {sampleGreatCircle} from '@/utils/geo';

import {
  PHONE_LAYOUT,
  TABLET_LAYOUT,
} from '../../../../test/factories/mapLayouts';
import {containsPoint, getFreeArea, measureDistance} from '../geometry';
import {updateRouteFit} from './routeViewport';

const LONDON = {lat: 51.28, lon: -0.78};
const ROME = {lat: 41.8, lon: 12.6};
const MADRID = {lat: 40.4, lon: -3.7};
const INPUT = {
  layout: TABLET_LAYOUT,
  origin: LONDON,
  destination: ROME,
  trail: [],
  position: null,
};
const ROUTES = [
  ['a 5 NM hop', {lat: 43.66, lon: 7.22}, {lat: 43.7, lon: 7.32}],
  ['a European route', LONDON, ROME],
  [
    'a route across the antimeridian',
    {lat: 61.17, lon: -150},
    {lat: 35.55, lon: 139.78},
  ],
  ['a long haul', {lat: 40.85, lon: -74.06}, {lat: 25.25, lon: 55.36}],
];

function listHiddenPositions(positions, fit, {size, insets} = TABLET_LAYOUT) {
  const {project} = fit.viewport.projection;
  return positions.filter(
    position => !containsPoint(getFreeArea(size, insets), project(position)),
  );
}

describe.each([
  ['tablet', TABLET_LAYOUT],
  ['phone', PHONE_LAYOUT],
])('on a %s', (_, layout) => {
  it.each(ROUTES)('fits %s between the panels', (_, origin, destination) => {
    const fit = updateRouteFit(null, {...INPUT, layout, origin, destination});

    expect(
      listHiddenPositions(
        sampleGreatCircle(origin, destination, 20),
        fit,
        layout,
      ),
    ).toEqual([]);
  });

  it.each(ROUTES)(
    'projects the endpoints of %s over 160 points apart',
    (_, origin, destination) => {
      const fit = updateRouteFit(null, {...INPUT, layout, origin, destination});

      const {project} = fit.viewport.projection;
      expect(
        measureDistance(project(origin), project(destination)),
      ).toBeGreaterThan(160);
    },
  );
});

it('keeps one viewport for a flight along the route', () => {
  const route = sampleGreatCircle(LONDON, ROME, 5);
  const initialFit = updateRouteFit(null, INPUT);

  const finalFit = route.reduce(
    (fit, position, index) =>
      updateRouteFit(fit, {...INPUT, position, trail: route.slice(0, index)}),
    initialFit,
  );

  expect(finalFit.viewport).toBe(initialFit.viewport);
});

it('fits an aircraft that is off route', () => {
  const fit = updateRouteFit(updateRouteFit(null, INPUT), {
    ...INPUT,
    position: MADRID,
  });

  expect(listHiddenPositions([LONDON, ROME, MADRID], fit)).toEqual([]);
});

it('fits a detour that was flown while the page was hidden', () => {
  const fit = updateRouteFit(updateRouteFit(null, INPUT), {
    ...INPUT,
    trail: [LONDON, MADRID, ROME],
    position: ROME,
  });

  expect(listHiddenPositions([MADRID], fit)).toEqual([]);
});

it('creates fewer than 8 viewports while the aircraft flies 700 NM off route', () => {
  const viewports = new Set();
  let fit = updateRouteFit(null, INPUT);

  for (const position of sampleGreatCircle(ROME, {lat: 30, lon: 12.6}, 1)) {
    fit = updateRouteFit(fit, {...INPUT, position});
    viewports.add(fit.viewport);
  }

  expect(viewports.size).toBeLessThan(8);
});
