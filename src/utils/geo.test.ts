import {
  calculateBearingDeg,
  calculateDistanceNm,
  isInsideBoundingBox,
  wrapAngleDeg,
} from './geo';

it('measures a degree across the antimeridian as 60.04 NM', () => {
  expect(
    calculateDistanceNm({lat: 0, lon: 179.5}, {lat: 0, lon: -179.5}),
  ).toBeCloseTo(60.04);
});

it('gives a westward bearing as 270°', () => {
  expect(calculateBearingDeg({lat: 0, lon: 1}, {lat: 0, lon: 0})).toBeCloseTo(
    270,
  );
});

it.each([
  [180, -180],
  [-190, 170],
  [725, 5],
])('wraps %d° to %d°', (angleDeg, expected) => {
  expect(wrapAngleDeg(angleDeg)).toBe(expected);
});

it.each([
  [175, true],
  [-175, true],
  [0, false],
])(
  'for longitude %d in a box across the antimeridian returns %s',
  (lon, expected) => {
    expect(isInsideBoundingBox({lat: 0, lon}, [170, -10, -170, 10])).toBe(
      expected,
    );
  },
);
