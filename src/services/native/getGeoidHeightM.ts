import geoidHeightsM from '@/assets/geoidHeights.json';
import type {Position} from '@/models/Position';

function interpolateSamples(
  getSample: (index: number) => number,
  fractionalIndex: number,
): number {
  const lower = getSample(Math.floor(fractionalIndex));
  const upper = getSample(Math.ceil(fractionalIndex));
  return lower + (upper - lower) * (fractionalIndex % 1);
}

/**
 * Returns the height of mean sea level (EGM96) above the WGS84 ellipsoid. The
 * grid has one row per degree from 90° S and one column per degree from 180° W.
 */
export function getGeoidHeightM({lat, lon}: Position): number {
  return interpolateSamples(
    row => interpolateSamples(column => geoidHeightsM[row][column], lon + 180),
    lat + 90,
  );
}
