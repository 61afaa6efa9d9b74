/** Runs the steps of a native release build that need neither Xcode nor the Android SDK. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';

import {checkAutolinking} from './checkAutolinking';
import {findBundleErrors} from './findBundleErrors';
import {runReactNativeCli} from './runReactNativeCli';

const PLATFORMS = ['android', 'ios'];
const METRO_WORKER_COUNT = 2;
const HERMESC_DIRECTORIES: Record<string, string> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function buildJavaScriptBundle(platform: string, outputDirectory: string) {
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The native builds do not minify either: hermesc does its own optimisation.
    '--minify=false',
    `--max-workers=${METRO_WORKER_COUNT}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}/assets`,
  );

  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const errors = findBundleErrors(sourceMap, process.cwd());
  if (errors.length > 0) {
    throw new Error(`Invalid bundle ${bundlePath}:\n${errors.join('\n')}`);
  }
  return bundlePath;
}

function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  const args = ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath];
  execFileSync(HERMESC_PATH, args, {stdio: 'inherit'});
  return bytecodePath;
}

console.log(`Autolinked ${checkAutolinking(PLATFORMS)} native libraries`);

for (const platform of PLATFORMS) {
  const outputDirectory = `build/${platform}`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  console.log(`${platform}: running codegen`);
  runReactNativeCli(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}/codegen`,
  );

  console.log(`${platform}: bundling with Metro`);
  const bundlePath = buildJavaScriptBundle(platform, outputDirectory);

  console.log(`${platform}: compiling with hermesc`);
  const bytecodePath = compileBytecode(bundlePath);
  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: wrote ${bytecodePath} (${sizeMb} MB)`);
}
