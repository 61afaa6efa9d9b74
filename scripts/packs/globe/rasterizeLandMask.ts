import {convertFromMercator} from '@/features/map/mercator';

import type {Path} from '../geometry/path';
import {queryPathStore} from '../geometry/pathStore';
import {fillRings} from '../raster/rasterizePaths';
import type {Raster} from '../raster/sampleRaster';
import type {VectorSource} from '../sources/readVectorSources';

const MASK_CELLS_PER_DEGREE = 15;
/** The coastline source ends at 85°S. */
const ANTARCTIC_INTERIOR_LATITUDE = -84;

function convertToMaskCells(worldPath: Path): Path {
  const cellPath: number[] = [];
  for (let index = 0; index < worldPath.length; index += 2) {
    const {lat} = convertFromMercator({x: 0, y: worldPath[index + 1]});
    cellPath.push(
      worldPath[index] * 360 * MASK_CELLS_PER_DEGREE - 0.5,
      (90 - lat) * MASK_CELLS_PER_DEGREE - 0.5,
    );
  }
  return cellPath;
}

/** Returns a world raster that is 1 on land and 0 on the ocean and lakes. */
export function rasterizeLandMask(vectors: VectorSource[]): Raster {
  const width = 360 * MASK_CELLS_PER_DEGREE;
  const height = width / 2;
  const rings = vectors
    .filter(
      ({layer, minZoom}) =>
        (layer === 'land' || layer === 'lakes') && minZoom === 0,
    )
    .flatMap(({store}) =>
      queryPathStore(store, {minX: -1, minY: -1, maxX: 2, maxY: 2}),
    );
  const values = new Uint8Array(width * height);
  fillRings(values, width, rings.map(convertToMaskCells));
  values.fill(
    1,
    (90 - ANTARCTIC_INTERIOR_LATITUDE) * MASK_CELLS_PER_DEGREE * width,
  );
  const cellSizeDeg = 1 / MASK_CELLS_PER_DEGREE;
  return {
    values,
    width,
    height,
    channelCount: 1,
    west: -180,
    north: 90,
    cellWidthDeg: cellSizeDeg,
    cellHeightDeg: cellSizeDeg,
  };
}
