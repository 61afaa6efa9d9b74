import {setPlatform} from '../../../test/native/setPlatform';
import {convertPosition} from './convertPosition';

/** At Farnborough, sea level is 46 m above the ellipsoid. */
function convertCoords(overrides) {
  return convertPosition({
    timestamp: 1_800_000_000_000,
    coords: {
      latitude: 51.2758,
      longitude: -0.7763,
      altitude: 119,
      accuracy: 5,
      heading: 240,
      speed: 60,
      ...overrides,
    },
  });
}

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  it('keeps every value of a complete position', () => {
    expect(convertCoords({altitudeAccuracy: 8})).toEqual({
      t: 1_800_000_000_000,
      lat: 51.2758,
      lon: -0.7763,
      altM: 119,
      speedMs: 60,
      courseDeg: 240,
      hAccM: 5,
    });
  });

  it('maps a speed and course of -1 to null', () => {
    expect(convertCoords({speed: -1, heading: -1})).toMatchObject({
      speedMs: null,
      courseDeg: null,
    });
  });

  it('maps an altitude with a negative accuracy to null', () => {
    expect(convertCoords({altitudeAccuracy: -1}).altM).toBeNull();
  });

  it('keeps an altitude below sea level', () => {
    expect(convertCoords({altitude: -3, altitudeAccuracy: 8}).altM).toBe(-3);
  });

  it('discards coordinates with a negative accuracy', () => {
    expect(convertCoords({accuracy: -1})).toBeNull();
  });
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  it('corrects the ellipsoid altitude to sea level', () => {
    expect(convertCoords({altitude: 119}).altM).toBeCloseTo(73, 0);
  });

  it('maps an altitude and accuracy of 0 to null', () => {
    expect(convertCoords({altitude: 0, accuracy: 0})).toMatchObject({
      altM: null,
      hAccM: null,
    });
  });

  it('keeps a speed and course of 0, which can be real', () => {
    expect(convertCoords({speed: 0, heading: 0})).toMatchObject({
      speedMs: 0,
      courseDeg: 0,
    });
  });
});
