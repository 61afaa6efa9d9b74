import {once} from 'node:events';

import type {Peak} from './labels/createPeakLabels';
import type {Raster} from './raster/sampleRaster';
import {readRasterSources} from './sources/readRasterSources';
import {readVectorSources} from './sources/readVectorSources';
import {startWorker} from './startWorker';
import type {TileSources} from './tiles/buildTiles';

interface PreparedSources {
  sources: TileSources;
  pointLayersByTileId: Map<number, Uint8Array>;
}

export async function prepareSources(
  elevationPatch: Raster | undefined,
  additionalPeaks: Peak[],
): Promise<PreparedSources> {
  const labelWorker = startWorker(
    require.resolve('./labels/labelWorker'),
    additionalPeaks,
  );
  const [[pointLayersByTileId], rasters, vectors] = await Promise.all([
    once(labelWorker, 'message'),
    readRasterSources(),
    readVectorSources(),
  ]);
  return {
    sources: {rasters: {...rasters, elevationPatch}, vectors},
    pointLayersByTileId,
  };
}
