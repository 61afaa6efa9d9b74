import {rgb} from 'd3-color';
import {scaleLinear} from 'd3-scale';

import {mapSmoothstep} from '../raster/gridFilters';
import type {SampleAxes} from '../raster/sampleRaster';

const ROCK = rgb('#98948C');
const SNOW = rgb('#CFD9E4');
const SUNLIGHT = rgb('#FFF6D6');
const SHADOW = rgb('#04121E');
const ROCK_OPACITY = 0.65;
const SUNLIGHT_OPACITY = 0.27;
const SHADOW_OPACITY = 0.48;

const getSnowLineM = scaleLinear(
  [0, 25, 32, 36, 39, 43, 46, 55, 62, 70, 90],
  [4800, 5400, 6000, 5750, 3850, 3350, 2950, 2400, 1950, 1650, 900],
);
/** Coarse cells average snowy summits away, except on the subtropical plateaus. */
const getCoarsenessByCellSizeDeg = scaleLinear([0.022, 0.04], [0, 1]).clamp(
  true,
);
const getCoarseSnowLineDropM = scaleLinear(
  [0, 28, 33, 38, 44, 90],
  [400, 400, 100, 100, 600, 400],
);
const ROCK_ZONE_HEIGHT_M = 1200;
const SNOW_TRANSITION_M = 680;
/** Only ice is this blue in the land cover, and rock must not replace it. */
const ICE_BLUE_RANGE = [150, 200] as const;

function subtractSnowLine(
  heights: Float32Array,
  {lons, lats}: SampleAxes,
): Float32Array {
  const coarseness = getCoarsenessByCellSizeDeg(lons[1] - lons[0]);
  const differencesM = new Float32Array(heights.length);
  for (let row = 0; row < lats.length; row++) {
    const absoluteLat = Math.abs(lats[row]);
    const snowLineM =
      getSnowLineM(absoluteLat) -
      coarseness * getCoarseSnowLineDropM(absoluteLat);
    for (
      let index = row * lons.length;
      index < (row + 1) * lons.length;
      index++
    ) {
      differencesM[index] = heights[index] * heights[index] - snowLineM;
    }
  }
  return differencesM;
}

/** Returns RGB pixels of land cover under bare rock, snow and a hillshade. */
export function paintRelief(
  heights: Float32Array,
  illuminations: Float32Array,
  [reds, greens, blues]: Float32Array[],
  axes: SampleAxes,
): Uint8ClampedArray {
  const aboveSnowLineM = subtractSnowLine(heights, axes);
  const snowMask = mapSmoothstep(
    aboveSnowLineM,
    -SNOW_TRANSITION_M,
    SNOW_TRANSITION_M,
  );
  const rockMask = mapSmoothstep(aboveSnowLineM, -ROCK_ZONE_HEIGHT_M, 0);
  const iceMask = mapSmoothstep(blues, ...ICE_BLUE_RANGE);

  const pixels = new Uint8ClampedArray(heights.length * 3);
  for (let index = 0; index < heights.length; index++) {
    const isLit = illuminations[index] > 0;
    const lightColor = isLit ? SUNLIGHT : SHADOW;
    // Each weight takes its share of what the layers above it let through.
    const light =
      illuminations[index] * (isLit ? SUNLIGHT_OPACITY : -SHADOW_OPACITY);
    const snow = (1 - light) * snowMask[index];
    const rock =
      (1 - light - snow) *
      rockMask[index] *
      (1 - iceMask[index]) *
      ROCK_OPACITY;
    const cover = 1 - light - snow - rock;
    pixels[index * 3] =
      reds[index] * cover +
      ROCK.r * rock +
      SNOW.r * snow +
      lightColor.r * light;
    pixels[index * 3 + 1] =
      greens[index] * cover +
      ROCK.g * rock +
      SNOW.g * snow +
      lightColor.g * light;
    pixels[index * 3 + 2] =
      blues[index] * cover +
      ROCK.b * rock +
      SNOW.b * snow +
      lightColor.b * light;
  }
  return pixels;
}
