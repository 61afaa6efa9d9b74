import {movePosition} from '@/features/map/globe/globeProjection';
import {EARTH_RADIUS_NM, RADIANS_PER_DEGREE} from '@/utils/geo';

const AIRCRAFT_POSITION = {lat: 46, lon: 7.5};

export function offsetPosition(
  bearingDeg,
  distanceNm,
  start = AIRCRAFT_POSITION,
) {
  return movePosition(
    start,
    bearingDeg,
    distanceNm / EARTH_RADIUS_NM / RADIANS_PER_DEGREE,
  );
}

/** By default the aircraft cruises due north. */
export function createCruiseObservation(overrides = {}) {
  return {
    position: AIRCRAFT_POSITION,
    heightFt: 41_000,
    trackDeg: 0,
    airportCity: null,
    nowMs: 0,
    ...overrides,
  };
}

export function createPeak(name, position, fame = 1) {
  return {kind: 'peak', name, position, fame, elevationM: 4000};
}

export function createCity(name, position, population) {
  return {kind: 'city', name, position, population, isCapital: false};
}
