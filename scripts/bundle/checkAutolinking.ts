import {existsSync} from 'node:fs';

import {dependencies} from '../../package.json';
import {runReactNativeCli} from './runReactNativeCli';

interface AutolinkingConfig {
  dependencies: Partial<Record<string, {platforms: Record<string, unknown>}>>;
}

/** Throws unless every dependency with native code links on each platform. Returns their count. */
export function checkAutolinking(platforms: string[]): number {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli('config'));
  const nativePackageNames = Object.keys(dependencies).filter(name =>
    platforms.some(platform => existsSync(`node_modules/${name}/${platform}`)),
  );
  for (const name of nativePackageNames) {
    for (const platform of platforms) {
      if (!config.dependencies[name]?.platforms[platform]) {
        throw new Error(`${name} is not autolinked for platform=${platform}`);
      }
    }
  }
  return nativePackageNames.length;
}
