import {MAX_TILE_ZOOM} from '@/features/map/tileSchema';

/** At the last zoom, a grid with cells of this many tile units would keep its whole hillshade. */
const SHARP_CELL_SIZE = 19;
const OCCLUSION_PER_ROOT_METER = 0.09;
const BASE_EXPOSURE = 0.08;
/** Keeps valley floors, where the towns are, from turning dark. */
const VALLEY_SHADE_FACTOR = 0.5;
const RIDGE_LIGHT_FACTOR = 1.1;

/**
 * Trades most of the hillshade for bright ridges and dark valleys. Magnified,
 * a hillshade looks blurred, whereas this shading changes only across contours.
 */
export function addAmbientOcclusion(
  illuminations: Float32Array,
  heights: Float32Array,
  meanHeights: Float32Array,
  cellSize: number,
  zoom: number,
): void {
  const hillshadeWeight =
    (SHARP_CELL_SIZE / cellSize) * 2 ** (MAX_TILE_ZOOM - zoom);
  for (let index = 0; index < heights.length; index++) {
    const exposure =
      illuminations[index] * hillshadeWeight +
      (heights[index] - meanHeights[index]) * OCCLUSION_PER_ROOT_METER +
      BASE_EXPOSURE;
    illuminations[index] =
      ((exposure < 0 ? VALLEY_SHADE_FACTOR : RIDGE_LIGHT_FACTOR) * exposure) /
      Math.sqrt(1 + exposure * exposure);
  }
}
