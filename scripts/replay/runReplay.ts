import {program} from 'commander';
import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';

import {InputError} from './InputError';
import {parseTrack} from './parseTrack';
import {replayTrack} from './replayTrack';
import {resolveAirport} from './resolveAirport';

async function readTrackFile(path: string): Promise<string> {
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '.', path);
  return readFile(absolutePath, 'utf8').catch((error: Error) => {
    throw new InputError(`cannot read ${path}: ${error.message}`);
  });
}

async function printEvents(
  path: string,
  options: {origin: string; destination: string},
): Promise<void> {
  const fixes = parseTrack(await readTrackFile(path));
  const origin = await resolveAirport('--origin', options.origin);
  const destination = await resolveAirport(
    '--destination',
    options.destination,
  );
  const events = replayTrack(fixes, origin, destination);
  process.stdout.write(
    events.map(event => `${JSON.stringify(event)}\n`).join(''),
  );
}

program
  .name('npm run -s replay --')
  .description(
    'Runs a recorded track through the flight rules and prints one JSON event per line.',
  )
  .argument(
    '<file>',
    'CSV with the columns t,lat,lon,altM,speedMs,courseDeg,hAccM',
  )
  .requiredOption('--origin <airport>', 'ident, or lat,lon,elevationFt')
  .requiredOption('--destination <airport>', 'ident, or lat,lon,elevationFt')
  .action(printEvents)
  .parseAsync()
  .catch((error: unknown) => {
    if (error instanceof InputError) {
      program.error(`error: ${error.message}`);
    }
    throw error;
  });
