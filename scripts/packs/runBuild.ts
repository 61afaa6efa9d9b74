import type {Worker} from 'node:worker_threads';
import {Presets, SingleBar} from 'cli-progress';
import {zxyToTileId} from 'pmtiles';

import {REGION_COVERAGE} from '@/constants/regions';
import type {TileAddress} from '@/features/map/pack/tileAddress';
import {
  GLOBE_LAYERS,
  LABEL_LAYER,
  LIGHT_LAYER,
  PAINT_RULES,
} from '@/features/map/tileSchema';
import type {RegionId} from '@/models/RegionId';

import {encodePmtiles} from './archive/encodePmtiles';
import {prepareOutputDirectory, publishPack} from './archive/publishPack';
import type {BuildOptions} from './createBuildCommand';
import {prepareSources} from './prepareSources';
import {readElevationFile} from './sources/readElevationFile';
import {readPeaksFile} from './sources/readPeaksFile';
import {listTiles} from './tiles/listTiles';
import {runTileWorkers, startTileWorkers} from './tiles/runTileWorkers';

const ATTRIBUTION =
  '© OpenStreetMap contributors (ODbL), GeoNames (CC BY 4.0), GSHHG (LGPL), Natural Earth, NASA, NOAA, OurAirports';
const BYTES_PER_MB = 1e6;
const LOGGED_PROGRESS_INTERVAL_MS = 10_000;

function getTileId({zoom, x, y}: TileAddress): number {
  return zxyToTileId(zoom, x, y);
}

function createMetadata(regionId: RegionId) {
  const layerNames = new Set([
    ...PAINT_RULES.map(({layer}) => layer),
    LABEL_LAYER,
    LIGHT_LAYER,
    ...Object.values(GLOBE_LAYERS),
  ]);
  return {
    name: `Cabin Atlas ${regionId}`,
    attribution: ATTRIBUTION,
    vector_layers: [...layerNames].map(id => ({id, fields: {}})),
  };
}

function createProgressBar(regionId: RegionId): SingleBar {
  return new SingleBar(
    {
      format: `${regionId} {bar} {percentage}% | {value}/{total} tiles | {duration_formatted}`,
      stream: process.stdout,
      noTTYOutput: true,
      notTTYSchedule: LOGGED_PROGRESS_INTERVAL_MS,
      // Otherwise an interrupted build leaves the terminal without line wrapping.
      linewrap: true,
    },
    Presets.shades_classic,
  );
}

async function readAdditionalPeaks(peaksFile: string) {
  const {peaks, skippedCount} = await readPeaksFile(peaksFile);
  console.log(
    `Read ${peaks.length} peaks from ${peaksFile}; skipped ${skippedCount} without a Latin-script name or a height`,
  );
  return peaks;
}

async function buildRegions(
  regionIds: RegionId[],
  outputDirectory: string,
  workers: Worker[],
  pointLayersByTileId: Map<number, Uint8Array>,
): Promise<void> {
  // Regions overlap, and each tile is built once.
  const builtTiles = new Map<number, Uint8Array>();
  for (const regionId of regionIds) {
    const tiles = listTiles(REGION_COVERAGE[regionId]);
    const requests = tiles
      .filter(tile => !builtTiles.has(getTileId(tile)))
      .map(tile => ({
        tile,
        pointLayers: pointLayersByTileId.get(getTileId(tile)),
      }));

    const progressBar = createProgressBar(regionId);
    progressBar.start(requests.length, 0);
    await runTileWorkers(workers, requests, ({tile}, data) => {
      builtTiles.set(getTileId(tile), data);
      progressBar.increment();
    }).finally(() => progressBar.stop());

    const tileIds = new Set(tiles.map(getTileId));
    const archive = encodePmtiles(
      new Map([...builtTiles].filter(([tileId]) => tileIds.has(tileId))),
      REGION_COVERAGE[regionId],
      createMetadata(regionId),
    );
    const {fileName, sizeBytes} = await publishPack(
      outputDirectory,
      regionId,
      archive,
    );
    console.log(
      `Published ${fileName} (${(sizeBytes / BYTES_PER_MB).toFixed(1)} MB)`,
    );
  }
}

export async function runBuild({
  regionIds,
  outputDirectory,
  elevationFile,
  peaksFile,
}: BuildOptions): Promise<void> {
  const elevationPatch =
    elevationFile === undefined
      ? undefined
      : await readElevationFile(elevationFile);
  const additionalPeaks =
    peaksFile === undefined ? [] : await readAdditionalPeaks(peaksFile);
  await prepareOutputDirectory(outputDirectory);

  console.log('Reading map sources');
  const tiles = regionIds.flatMap(regionId =>
    listTiles(REGION_COVERAGE[regionId]),
  );
  const {sources, pointLayersByTileId} = await prepareSources(
    new Set(tiles.map(getTileId)),
    elevationPatch,
    additionalPeaks,
  );

  const workers = startTileWorkers(sources);
  try {
    await buildRegions(
      regionIds,
      outputDirectory,
      workers,
      pointLayersByTileId,
    );
  } finally {
    await Promise.all(workers.map(worker => worker.terminate()));
  }
}
