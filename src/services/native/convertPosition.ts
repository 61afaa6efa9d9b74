import type {GeolocationResponse} from '@react-native-community/geolocation';
import {Platform} from 'react-native';

import type {PositionFix} from '@/models/PositionFix';

import {getGeoidHeightM} from './getGeoidHeightM';

function discardNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

/** Core Location marks an unknown value by making it, or its accuracy, negative. */
function convertIosPosition({
  coords,
  timestamp,
}: GeolocationResponse): PositionFix | null {
  if (coords.accuracy < 0) {
    return null;
  }
  const hasAltitude = (coords.altitudeAccuracy ?? 0) > 0;
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    altM: hasAltitude ? coords.altitude : null,
    speedMs: discardNegative(coords.speed),
    courseDeg: discardNegative(coords.heading),
    hAccM: coords.accuracy,
  };
}

/**
 * Android reports 0 for an unknown value, and altitude above the ellipsoid. A
 * speed or course of 0 can be real, so the flight logic checks those two.
 */
function convertAndroidPosition({
  coords,
  timestamp,
}: GeolocationResponse): PositionFix {
  const position = {lat: coords.latitude, lon: coords.longitude};
  return {
    t: timestamp,
    ...position,
    altM: coords.altitude ? coords.altitude - getGeoidHeightM(position) : null,
    speedMs: coords.speed,
    courseDeg: coords.heading,
    hAccM: coords.accuracy || null,
  };
}

/** Returns null when the platform marks the coordinates as invalid. */
export function convertPosition(
  response: GeolocationResponse,
): PositionFix | null {
  return Platform.OS === 'android'
    ? convertAndroidPosition(response)
    : convertIosPosition(response);
}
