import {DAY_MS} from '@/constants/time';
import type {Position} from '@/models/Position';
import {RADIANS_PER_DEGREE, wrapAngleDeg} from '@/utils/geo';

const J2000_EPOCH_MS = Date.UTC(2000, 0, 1, 12);

/**
 * Where the sun is overhead, by the Astronomical Almanac's low-precision
 * formulas for the sun, which are good to about 0.01° in this century.
 */
export function calculateSubsolarPoint(timeMs: number): Position {
  const dayCount = (timeMs - J2000_EPOCH_MS) / DAY_MS;
  const meanLongitudeDeg = 280.46 + 0.9856474 * dayCount;
  const meanAnomalyRad = (357.528 + 0.9856003 * dayCount) * RADIANS_PER_DEGREE;
  const eclipticLongitudeRad =
    (meanLongitudeDeg +
      1.915 * Math.sin(meanAnomalyRad) +
      0.02 * Math.sin(2 * meanAnomalyRad)) *
    RADIANS_PER_DEGREE;
  const obliquityRad = (23.439 - 0.0000004 * dayCount) * RADIANS_PER_DEGREE;

  const declinationRad = Math.asin(
    Math.sin(obliquityRad) * Math.sin(eclipticLongitudeRad),
  );
  const rightAscensionRad = Math.atan2(
    Math.cos(obliquityRad) * Math.sin(eclipticLongitudeRad),
    Math.cos(eclipticLongitudeRad),
  );
  const siderealAngleDeg = 280.46061837 + 360.98564736629 * dayCount;
  return {
    lat: declinationRad / RADIANS_PER_DEGREE,
    lon: wrapAngleDeg(
      rightAscensionRad / RADIANS_PER_DEGREE - siderealAngleDeg,
    ),
  };
}
