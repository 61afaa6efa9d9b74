import {bisectLeft} from 'd3-array';

import type {Position} from '@/models/Position';
import {RADIANS_PER_DEGREE} from '@/utils/geo';

import {
  sampleRaster,
  type Raster,
  type SampleAxes,
} from '../raster/sampleRaster';
import type {Peak} from '../sources/readPeaks';
import {ROOT_METERS_PER_ELEVATION_VALUE} from '../sources/readRasterSources';

export interface Summit extends Position {
  /** How far the peak stands above the built-in grid, in root metres. */
  rise: number;
}

const SUMMIT_RADIUS_DEG = 0.06;
/** Keeps a sea stack or a misplaced peak from becoming a dense stack of bands. */
const MAX_RISE_ROOT_METERS = 10;

export function measureSummits(peaks: Peak[], elevation: Raster): Summit[] {
  return peaks.map(({lat, lon, elevationM}) => {
    const [[gridHeight]] = sampleRaster(
      elevation,
      {lons: [lon, lon], lats: [lat, lat]},
      ROOT_METERS_PER_ELEVATION_VALUE,
    );
    return {
      lat,
      lon,
      rise: Math.min(MAX_RISE_ROOT_METERS, Math.sqrt(elevationM) - gridHeight),
    };
  });
}

/** Restores the named peaks, which the built-in grid's cells average away. */
export function raiseSummits(
  heights: Float32Array,
  {lons, lats}: SampleAxes,
  summits: Summit[],
): void {
  const rises = new Float32Array(heights.length);
  const nearbySummits = summits.filter(
    ({lat}) =>
      lat < lats[0] + SUMMIT_RADIUS_DEG &&
      lat > lats[lats.length - 1] - SUMMIT_RADIUS_DEG,
  );
  for (const summit of nearbySummits) {
    const lonRadiusDeg =
      SUMMIT_RADIUS_DEG / Math.cos(summit.lat * RADIANS_PER_DEGREE);
    const endColumn = bisectLeft(lons, summit.lon + lonRadiusDeg);
    for (
      let column = bisectLeft(lons, summit.lon - lonRadiusDeg);
      column < endColumn;
      column++
    ) {
      lats.forEach((lat, row) => {
        const distance = Math.hypot(
          (lons[column] - summit.lon) / lonRadiusDeg,
          (lat - summit.lat) / SUMMIT_RADIUS_DEG,
        );
        const index = row * lons.length + column;
        rises[index] = Math.max(
          rises[index],
          summit.rise * Math.max(0, 1 - distance) ** 2,
        );
      });
    }
  }
  for (let index = 0; index < heights.length; index++) {
    heights[index] += rises[index];
  }
}
