import {range} from 'd3-array';

import {createCenteredRect, measureDistance, type Rect} from '../geometry';
import {ATMOSPHERE_RADIUS_RATIO} from './globeStyle';
import type {GlobeViewport} from './globeViewport';

const MEAN_STAR_SPACING_PT = 56;
const MIN_SIZE_PT = 1;
const MAX_SIZE_PT = 2.4;
const MIN_OPACITY = 0.3;
const MAX_OPACITY = 0.85;

interface Star {
  bounds: Rect;
  opacity: number;
}

/** A repeatable pseudo-random number in [0, 1). */
function hashToFraction(seed: number): number {
  return Math.abs(Math.sin(seed) * 43758.5453) % 1;
}

/** Decorative stars around the globe. They are not the real sky. */
export function listStars({projection: {disc}, area}: GlobeViewport): Star[] {
  const starCount = (area.width * area.height) / MEAN_STAR_SPACING_PT ** 2;
  const skyDistancePt = disc.radiusPt * ATMOSPHERE_RADIUS_RATIO;
  return range(starCount).flatMap(index => {
    const point = {
      x: area.width * hashToFraction(3 * index + 1),
      y: area.height * hashToFraction(3 * index + 2),
    };
    const brightness = hashToFraction(3 * index + 3) ** 3;
    const sizePt = MIN_SIZE_PT + brightness * (MAX_SIZE_PT - MIN_SIZE_PT);
    return measureDistance(point, disc.center) > skyDistancePt
      ? {
          bounds: createCenteredRect(point, sizePt),
          opacity: MIN_OPACITY + brightness * (MAX_OPACITY - MIN_OPACITY),
        }
      : [];
  });
}
