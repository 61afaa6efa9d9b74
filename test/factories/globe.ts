import {convertToGlobeUnits} from '@/features/map/globe/globeTile';
import {updateGlobeFit} from '@/features/map/globe/globeViewport';
import {GLOBE_LAYERS} from '@/features/map/tileSchema';

import {TABLET_LAYOUT} from './mapLayouts';

export const AIRPORT_POSITIONS = {
  EGLF: {lat: 51.276, lon: -0.776},
  ENSB: {lat: 78.246, lon: 15.466},
  ENTC: {lat: 69.683, lon: 18.919},
  KEWR: {lat: 40.692, lon: -74.169},
  KLAX: {lat: 33.943, lon: -118.408},
  KSFO: {lat: 37.619, lon: -122.375},
  KTEB: {lat: 40.85, lon: -74.061},
  LEMD: {lat: 40.472, lon: -3.563},
  LIRA: {lat: 41.799, lon: 12.595},
  NZWN: {lat: -41.327, lon: 174.805},
  OMDB: {lat: 25.253, lon: 55.364},
  RJTT: {lat: 35.552, lon: 139.78},
  SCEL: {lat: -33.393, lon: -70.786},
  WSSS: {lat: 1.35, lon: 103.994},
  YSSY: {lat: -33.946, lon: 151.177},
};

export const LONG_ROUTE_NAMES = [
  'KTEB-EGLF',
  'KLAX-RJTT',
  'OMDB-KSFO',
  'YSSY-SCEL',
  'WSSS-KEWR',
];

export const ATLANTIC_COLOR = '#113662';
export const AUSTRALIA_COLOR = '#CDAE7B';
const PARIS = {lat: 48.86, lon: 2.34};

/** `routeName` is two keys of `AIRPORT_POSITIONS`, as in "KTEB-EGLF". */
export function createRoute(routeName) {
  const [origin, destination] = routeName
    .split('-')
    .map(ident => AIRPORT_POSITIONS[ident]);
  return {origin, destination};
}

export function createFitInput(routeName, overrides = {}) {
  return {
    ...createRoute(routeName),
    layout: TABLET_LAYOUT,
    trail: [],
    position: null,
    ...overrides,
  };
}

export function createGlobeViewport(routeName) {
  return updateGlobeFit(null, createFitInput(routeName)).viewport;
}

function createFeature(type, positions, properties) {
  const path = positions
    .map(convertToGlobeUnits)
    .flatMap(({x, y}) => [Math.round(x), Math.round(y)]);
  return {type, paths: [path], properties};
}

export function createBoxFeature([west, south, east, north], properties) {
  const corners = [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
    [west, north],
  ];
  return createFeature(
    'polygon',
    corners.map(([lon, lat]) => ({lat, lon})),
    properties,
  );
}

function createCountryFeature(name, position, minZoom = 1) {
  return createFeature('point', [position], {
    kind: 'country',
    rank: 1,
    name,
    minZoom,
  });
}

/** For `extraLayers` of a pack: a few shapes around the North Atlantic, and Australia on its far side. */
export function createGlobeLayers() {
  return [
    {
      name: GLOBE_LAYERS.tints,
      features: [
        createBoxFeature([-50, 40, -40, 50], {
          color: ATLANTIC_COLOR,
          opacity: 1,
        }),
        createBoxFeature([-40, 40, -30, 50], {
          color: ATLANTIC_COLOR,
          opacity: 1,
        }),
        createBoxFeature([125, -30, 140, -20], {
          color: AUSTRALIA_COLOR,
          opacity: 1,
        }),
      ],
    },
    {
      name: GLOBE_LAYERS.borders,
      features: [
        createFeature(
          'line',
          [
            {lat: 43.3, lon: -1.8},
            {lat: 42.4, lon: 3.2},
          ],
          {},
        ),
      ],
    },
    {
      name: GLOBE_LAYERS.labels,
      features: [
        createCountryFeature('Greenland', {lat: 72, lon: -40}),
        createCountryFeature('Iceland', {lat: 65, lon: -18}, 6),
        createCountryFeature('Australia', {lat: -25, lon: 134}),
      ],
    },
    {
      name: GLOBE_LAYERS.lights,
      features: [
        createFeature('point', [PARIS, AIRPORT_POSITIONS.KTEB], {
          brightness: 4,
        }),
      ],
    },
  ];
}
