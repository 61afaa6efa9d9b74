import {calculateSubsolarPoint} from './calculateSubsolarPoint';

const MINUTES_PER_DEGREE = 4;

// The published instants of 2024, with the sun's declination and the equation of time on those dates.
describe.each([
  ['March equinox', '2024-03-20T03:06Z', 0, -7.4],
  ['June solstice', '2024-06-20T20:51Z', 23.44, -1.8],
  ['September equinox', '2024-09-22T12:44Z', 0, 7.5],
  ['December solstice', '2024-12-21T09:20Z', -23.44, 1.7],
])('at the %s', (_name, instant, declinationDeg, equationOfTimeMinutes) => {
  const date = new Date(instant);
  const {lat, lon} = calculateSubsolarPoint(date.getTime());

  it(`puts the sun over latitude ${declinationDeg}°`, () => {
    expect(Math.abs(lat - declinationDeg)).toBeLessThan(0.01);
  });

  it('puts the sun over the meridian of apparent noon', () => {
    const minutesToNoon =
      (12 - date.getUTCHours()) * 60 -
      date.getUTCMinutes() -
      equationOfTimeMinutes;

    expect(lon).toBeCloseTo(minutesToNoon / MINUTES_PER_DEGREE, 1);
  });
});
