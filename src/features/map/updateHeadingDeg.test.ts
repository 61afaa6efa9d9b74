import {createScreenProjection} from '../../../test/factories/mapLayouts';
import {updateHeadingDeg} from './updateHeadingDeg';

const POSITION = {lat: 0, lon: 0};
const DESTINATION = {lat: 0, lon: 10};
const PROJECTION = createScreenProjection(POSITION, 20);

function getNextHeadingDeg(previousDeg, trackDeg) {
  return updateHeadingDeg(
    previousDeg,
    {position: POSITION, trackDeg},
    DESTINATION,
    PROJECTION,
  );
}

it.each([
  [350, 10, 370],
  [10, 350, -10],
])(
  'turns from %d° to %d° the short way through north',
  (previousDeg, trackDeg, expectedDeg) => {
    expect(getNextHeadingDeg(previousDeg, trackDeg)).toBeCloseTo(expectedDeg);
  },
);

it('keeps the last heading while the track is unknown', () => {
  expect(getNextHeadingDeg(200, null)).toBe(200);
});

it('points at the destination before the first track', () => {
  expect(getNextHeadingDeg(null, null)).toBeCloseTo(90);
});

it('keeps pointing up the screen after crossing the pole', () => {
  const projection = createScreenProjection({lat: 89, lon: 0}, 20);
  const aircraft = {position: {lat: 89, lon: 180}, trackDeg: 180};

  expect(updateHeadingDeg(null, aircraft, DESTINATION, projection)).toBeCloseTo(
    0,
  );
});
