import {once} from 'node:events';

import type {Raster} from './raster/sampleRaster';
import {readPeaks, type Peak} from './sources/readPeaks';
import {readRasterSources} from './sources/readRasterSources';
import {readVectorSources} from './sources/readVectorSources';
import {startWorker} from './startWorker';
import {measureSummits} from './terrain/raiseSummits';
import type {TileSources} from './tiles/buildTiles';

interface PreparedSources {
  sources: TileSources;
  pointLayersByTileId: Map<number, Uint8Array>;
}

export async function prepareSources(
  tileIds: Set<number>,
  elevationPatch: Raster | undefined,
  additionalPeaks: Peak[],
): Promise<PreparedSources> {
  const peaks = readPeaks(additionalPeaks);
  const labelWorker = startWorker(require.resolve('./labels/labelWorker'), {
    peaks,
    tileIds,
  });
  const [[pointLayersByTileId], rasters, vectors] = await Promise.all([
    once(labelWorker, 'message'),
    readRasterSources(),
    readVectorSources(),
  ]);
  return {
    sources: {
      rasters: {...rasters, elevationPatch},
      vectors,
      summits: measureSummits(peaks, rasters.elevation),
    },
    pointLayersByTileId,
  };
}
