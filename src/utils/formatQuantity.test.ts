import {
  formatAltitude,
  formatDistance,
  formatNumber,
  formatSpeed,
  formatTemperature,
  getCompassPoint,
  joinQuantity,
} from './formatQuantity';

it.each([null, NaN, Infinity])('formats %s as dashes', value => {
  expect(formatNumber(value)).toBe('--');
});

it('groups thousands', () => {
  expect(formatNumber(41_000)).toBe('41,000');
});

it('omits the sign of a value that rounds to zero', () => {
  expect(formatNumber(-0.04, 1)).toBe('0.0');
});

it.each([
  [9.94, '9.9'],
  [9.96, '10'],
])('shows a decimal only below 10, so %d NM is %s', (distanceNm, expected) => {
  expect(formatDistance(distanceNm, 'nm').value).toBe(expected);
});

it.each([
  ['115 SM', formatDistance(100, 'sm')],
  ['185 km', formatDistance(100, 'km')],
  ['370 km/h', formatSpeed(200, 'kmh')],
  ['230 mph', formatSpeed(200, 'mph')],
  ['3,048 m', formatAltitude(10_000, 'm')],
  ['−40 °F', formatTemperature(-40, 'f')],
])('converts to the display unit in %s', (expected, quantity) => {
  expect(joinQuantity(quantity)).toBe(expected);
});

it.each([
  [22, 'n'],
  [23, 'ne'],
  [180, 's'],
  [359.9, 'n'],
])('maps a bearing of %d° to the compass point %s', (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});
