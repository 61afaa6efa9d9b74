import fc from 'fast-check';

import {formatCoordinate} from './formatAirport';
import {
  AXES,
  parseCoordinate,
  parsePosition,
  splitCoordinatePair,
} from './parseCoordinate';

const PROPERTY_OPTIONS = {seed: 47182, numRuns: 3000};
const axisArbitrary = fc.constantFrom('lat', 'lon');
const textArbitrary = fc.oneof(
  fc.string({unit: 'binary', size: 'medium'}),
  fc.string({unit: fc.constantFrom(...`0123456789 .,-−°'"NSEW`)}),
);

describe('parseCoordinate', () => {
  it.each([
    ['47.1', 'lat', 47.1],
    ['47,1', 'lat', 47.1],
    [' +47.1° ', 'lat', 47.1],
    ['−8.2', 'lon', -8.2],
    ['8.2W', 'lon', -8.2],
    ['w 8,2', 'lon', -8.2],
    ["N47°06.5'", 'lat', 47.10833],
    [`47°06'30"N`, 'lat', 47.10833],
    ['47° 06’ 30” S', 'lat', -47.10833],
    ["47º06'30''N", 'lat', 47.10833],
    ['47 06 30 N', 'lat', 47.10833],
    ['47-06-30.0000N', 'lat', 47.10833],
    ["47°06'.5N", 'lat', 47.10833],
    ['\u200e47.1', 'lat', 47.1],
    ['470630N', 'lat', 47.10833],
    ['N4706.5', 'lat', 47.10833],
    ['0081200W', 'lon', -8.2],
    ['00812E', 'lon', 8.2],
    ["-0°30'", 'lon', -0.5],
    ['90S', 'lat', -90],
    ['180', 'lon', 180],
  ])('reads %s as a %s of %d', (text, axis, expectedDegrees) => {
    expect(parseCoordinate(text, axis)).toEqual({
      degrees: expect.closeTo(expectedDegrees, 4),
    });
  });

  it.each([
    ['  ', 'lat', 'empty'],
    ['north', 'lat', 'unreadable'],
    ['1e1', 'lat', 'unreadable'],
    ['47.1 8.2', 'lat', 'unreadable'],
    ['47°30"', 'lat', 'unreadable'],
    ['0012E', 'lon', 'unreadable'],
    ['90.1', 'lat', 'out_of_range'],
    ['4706', 'lat', 'out_of_range'],
    ['-181', 'lon', 'out_of_range'],
    ['8.2W', 'lat', 'wrong_hemisphere'],
    ['-8.2W', 'lon', 'sign_conflict'],
    ["47°60'", 'lat', 'invalid_minutes'],
  ])('refuses "%s" for %s as %s', (text, axis, error) => {
    expect(parseCoordinate(text, axis)).toEqual({error});
  });

  it('refuses text over the length limit', () => {
    expect(parseCoordinate(`1.${'0'.repeat(100)}`, 'lat')).toEqual({
      error: 'unreadable',
    });
  });

  it('returns degrees in range or an error for arbitrary text', () => {
    fc.assert(
      fc.property(textArbitrary, axisArbitrary, (text, axis) => {
        const result = parseCoordinate(text, axis);
        expect(
          'error' in result || Math.abs(result.degrees) <= AXES[axis].limitDeg,
        ).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('reads any formatted longitude back to within an arcsecond', () => {
    fc.assert(
      fc.property(fc.integer({min: -180e5, max: 180e5}), scaledDegrees => {
        const degrees = scaledDegrees / 1e5;
        const result = parseCoordinate(formatCoordinate(degrees, 'lon'), 'lon');
        expect(Math.abs(result.degrees - degrees)).toBeLessThan(1 / 3600);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('splitCoordinatePair', () => {
  it.each([
    ['47.1, 8.2', '47.1', '8.2'],
    ['47.1,8.2', '47.1', '8.2'],
    ['47, 8', '47', '8'],
    ['(47.1, -8.2)', '47.1', '-8.2'],
    ['47.1\t8.2\n', '47.1', '8.2'],
    ['47,1 8,2', '47,1', '8,2'],
    ['47,1; 8,2', '47,1', '8,2'],
    ['470630N0081200E', '470630N', '0081200E'],
    ["N47°06.5' E008°12.0'", "N47°06.5'", "E008°12.0'"],
    ['Lat: 47.1, Long: 8.2', '47.1', '8.2'],
    [`47° 06' 30" 8° 12' 00"`, `47° 06' 30"`, `8° 12' 00"`],
    ['47.1° N, 8.2° E', '47.1° N', '8.2° E'],
  ])('splits %j', (text, lat, lon) => {
    expect(splitCoordinatePair(text)).toEqual({lat, lon});
  });

  it.each(['47,1', '120,5', '47 06', '47 65', '47.1, 200', ''])(
    'leaves %j whole',
    text => {
      expect(splitCoordinatePair(text)).toBeNull();
    },
  );

  it('returns a readable pair or null for arbitrary text', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        const pair = splitCoordinatePair(text);
        expect(pair === null || parsePosition(pair) !== null).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
