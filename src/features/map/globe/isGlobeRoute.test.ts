import {createRoute, LONG_ROUTE_NAMES} from '../../../../test/factories/globe';
import {calculatePeakLat, isGlobeRoute} from './isGlobeRoute';

it.each([...LONG_ROUTE_NAMES, 'ENTC-ENSB'])(
  'shows %s on the globe',
  routeName => {
    const {origin, destination} = createRoute(routeName);

    expect(isGlobeRoute(origin, destination)).toBe(true);
  },
);

it.each(['EGLF-LIRA', 'KLAX-KTEB', 'LIRA-ENTC', 'EGLF-EGLF'])(
  'shows %s on the flat map',
  routeName => {
    const {origin, destination} = createRoute(routeName);

    expect(isGlobeRoute(origin, destination)).toBe(false);
  },
);

it.each([68, -68])(
  'shows a short route at %d° on the globe when its middle passes 70°',
  lat => {
    expect(isGlobeRoute({lat, lon: 140}, {lat, lon: -140})).toBe(true);
  },
);

it('finds that the great circle from Singapore to Newark reaches 87.9°', () => {
  const {origin, destination} = createRoute('WSSS-KEWR');

  expect(calculatePeakLat(origin, destination)).toBeCloseTo(87.9, 1);
});
