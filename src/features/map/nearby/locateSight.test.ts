import {range} from 'd3-array';

import {
  createCruiseObservation,
  offsetPosition,
} from '../../../../test/factories/nearbyFeatures';
import {locateSight} from './locateSight';

describe.each([
  ['in the northern hemisphere', {lat: 46, lon: 7.5}],
  ['in the southern hemisphere', {lat: -33, lon: -70}],
  ['on the equator', {lat: 0, lon: 0}],
  ['just west of the antimeridian', {lat: -17, lon: 179.99}],
  ['just east of the antimeridian', {lat: 65, lon: -179.99}],
  ['beside the North Pole', {lat: 89.9, lon: 40}],
])('%s', (_name, position) => {
  it.each([
    [-150, 'left'],
    [-90, 'left'],
    [-20, 'left'],
    [0, 'ahead'],
    [20, 'right'],
    [90, 'right'],
    [150, 'right'],
    [180, 'behind'],
  ])(
    'classifies %d° from the track as %s on every heading',
    (offsetDeg, expectedSide) => {
      const sides = range(360).map(trackDeg => {
        const target = offsetPosition(trackDeg + offsetDeg, 20, position);
        return locateSight(
          target,
          createCruiseObservation({position, trackDeg}),
        ).side;
      });

      expect([...new Set(sides)]).toEqual([expectedSide]);
    },
  );
});

it.each([
  [0, 'right'],
  [180, 'left'],
])(
  'on track %d°, locates a sight east of the antimeridian on the %s',
  (trackDeg, expectedSide) => {
    const observation = createCruiseObservation({
      position: {lat: -17, lon: 179.9},
      trackDeg,
    });

    expect(locateSight({lat: -17, lon: -179.9}, observation).side).toBe(
      expectedSide,
    );
  },
);

it('gives no side when the track is unknown', () => {
  const observation = createCruiseObservation({trackDeg: null});

  expect(locateSight(offsetPosition(90, 5), observation).side).toBeNull();
});

it.each([
  [41_000, 'below'],
  [1500, 'right'],
])(
  'from %d ft, classifies a sight 1 NM abeam as %s',
  (heightFt, expectedSide) => {
    const observation = createCruiseObservation({heightFt});

    expect(locateSight(offsetPosition(90, 1), observation).side).toBe(
      expectedSide,
    );
  },
);
