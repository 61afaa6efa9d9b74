import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

let projectDirectory;

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'require-https-'));
  mkdirSync(`${projectDirectory}/ios`);
  // The real plutil exists only on macOS. This one prints its arguments.
  writeFileSync(`${projectDirectory}/plutil`, '#!/bin/sh\necho "$@"', {
    mode: 0o755,
  });
});

afterEach(() => rmSync(projectDirectory, {recursive: true}));

function runBuildPhase(configuration, envFileText) {
  if (envFileText !== null) {
    writeFileSync(`${projectDirectory}/.env.production`, envFileText);
  }
  return spawnSync('sh', ['ios/require-https.sh'], {
    encoding: 'utf8',
    env: {
      CONFIGURATION: configuration,
      INFOPLIST_PATH: 'Info.plist',
      PATH: `${projectDirectory}:${process.env.PATH}`,
      SRCROOT: `${projectDirectory}/ios`,
      TARGET_BUILD_DIR: projectDirectory,
    },
  });
}

it('a debug build needs no .env.production', () => {
  expect(runBuildPhase('Debug', null)).toMatchObject({status: 0, stdout: ''});
});

it.each([
  null,
  'PACK_BASE_URL=',
  'PACK_BASE_URL=https://',
  'PACK_BASE_URL=http://packs.example',
  '# PACK_BASE_URL=https://packs.example',
])('a release build fails with the env file %p', envFileText => {
  expect(runBuildPhase('Release', envFileText)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('PACK_BASE_URL'),
  });
});

it.each([
  'PACK_BASE_URL=https://packs.example',
  'export PACK_BASE_URL = "https://packs.example"',
])('a release build accepts %p and disables cleartext HTTP', envFileText => {
  expect(runBuildPhase('Release', envFileText)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('NSAllowsLocalNetworking -bool NO'),
  });
});
