import Config from 'react-native-config';

import type {BuildConfig} from '../Services';

/** The native build compiles in .env.development (debug) or .env.production (release). */
export function readBuildConfig(): BuildConfig {
  const packBaseUrl = Config.PACK_BASE_URL?.trim().replace(/\/+$/, '');
  if (!packBaseUrl) {
    throw new Error('PACK_BASE_URL is missing from the env file of this build');
  }
  return {packBaseUrl, supportEmail: Config.SUPPORT_EMAIL?.trim() || null};
}
