import {existsSync} from 'node:fs';
import {constants, setPriority} from 'node:os';
import {join} from 'node:path';

import {Command} from 'commander';
import {execaNode} from 'execa';
import {createServer} from 'vite';

import {regionIdSchema, type RegionId} from '@/models/RegionId';

import {readPackEntries} from './packs/archive/publishPack';

const PACK_DIRECTORY = 'packs';

async function listMissingRegions(): Promise<RegionId[]> {
  const builtRegionIds = (await readPackEntries(PACK_DIRECTORY))
    .filter(({fileName}) => existsSync(join(PACK_DIRECTORY, fileName)))
    .map(({regionId}) => regionId);
  return regionIdSchema.options.filter(
    regionId => !builtRegionIds.includes(regionId),
  );
}

/** execa ends the child process when this process exits. */
function startPackBuild(regionIds: RegionId[], stdout: 'inherit' | 'ignore') {
  const regionArguments = regionIds.flatMap(regionId => ['--region', regionId]);
  return execaNode('scripts/packs/buildPacks.ts', regionArguments, {
    nodeOptions: ['--import', 'tsx'],
    stdout,
    stderr: 'inherit',
  });
}

async function buildRemainingPacks(): Promise<void> {
  const regionIds = await listMissingRegions();
  if (regionIds.length === 0) {
    return;
  }
  console.log(`\n  Building in the background: ${regionIds.join(', ')}`);
  const build = startPackBuild(regionIds, 'ignore');
  if (build.pid !== undefined) {
    setPriority(build.pid, constants.priority.PRIORITY_LOW);
  }
  await build;
  console.log('  All map packs are built');
}

async function startPreview(options: {
  port?: number;
  backgroundBuild: boolean;
}): Promise<void> {
  if ((await listMissingRegions()).includes('europe')) {
    await startPackBuild(['europe'], 'inherit');
  }

  const server = await createServer({configFile: 'dev/vite.config.mts'});
  await server.listen(options.port);
  console.log('\n  Cabin Atlas is ready. Open it in Chromium:');
  server.printUrls();

  if (options.backgroundBuild) {
    await buildRemainingPacks().catch(console.error);
  }
}

new Command('npm run dev --')
  .description('Serves the browser preview and the map packs on loopback.')
  .option('--port <number>', 'the port to listen on', Number)
  .option('--no-background-build', 'build no pack other than Europe')
  .action(startPreview)
  .parseAsync();
