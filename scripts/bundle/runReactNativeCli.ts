import {spawnSync} from 'node:child_process';

const CLI_PATH = 'node_modules/react-native/cli.js';

/** Returns the standard output, which is printed only when the command fails. */
export function runReactNativeCli(command: string, ...args: string[]): string {
  const {status, stdout} = spawnSync(
    process.execPath,
    [CLI_PATH, command, ...args],
    {encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit']},
  );
  if (status !== 0) {
    console.error(stdout);
    throw new Error(`react-native ${command} exited with status=${status}`);
  }
  return stdout;
}
