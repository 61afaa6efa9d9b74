import {Command, InvalidArgumentError} from 'commander';

import {regionIdSchema, type RegionId} from '@/models/RegionId';

import {InputFileError} from './InputFileError';

export interface BuildOptions {
  regionIds: RegionId[];
  outputDirectory: string;
  elevationFile?: string;
  peaksFile?: string;
}

/** Smallest first, so that each pack is published as early as possible. */
const BUILD_ORDER: RegionId[] = ['europe', 'north_america', 'asia', 'world'];

function collectRegionId(text: string, previous: RegionId[] = []): RegionId[] {
  const {data: regionId} = regionIdSchema.safeParse(
    text
      .trim()
      .toLowerCase()
      .replace(/[\s-]+/g, '_'),
  );
  if (!regionId) {
    throw new InvalidArgumentError(
      `Expected one of ${BUILD_ORDER.join(', ')}.`,
    );
  }
  return [...previous, regionId];
}

export function createBuildCommand(
  runBuild: (options: BuildOptions) => Promise<void>,
): Command {
  const command = new Command('npm run build:packs --');
  return command
    .description('Builds the map packs and their manifest.')
    .option(
      '--region <id>',
      `${BUILD_ORDER.join(', ')}; repeatable (default: all)`,
      collectRegionId,
    )
    .option('--output-directory <path>', 'where to publish the packs', 'packs')
    .option(
      '--elevation-file <file.tif>',
      'EPSG:4326 GeoTIFF of metres, used where it has coverage',
    )
    .option(
      '--peaks-file <file.geojson>',
      'additional peaks: points with "name" and "meters" or "ele"',
    )
    .action(
      async ({
        region = BUILD_ORDER,
        ...options
      }: Omit<BuildOptions, 'regionIds'> & {region?: RegionId[]}) => {
        try {
          await runBuild({
            ...options,
            regionIds: BUILD_ORDER.filter(regionId =>
              region.includes(regionId),
            ),
          });
        } catch (error) {
          if (error instanceof InputFileError) {
            command.error(`error: ${error.message}`);
          }
          throw error;
        }
      },
    );
}
