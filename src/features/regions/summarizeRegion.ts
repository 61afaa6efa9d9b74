import type {MapRegion} from '@/models/MapRegion';
import type {PackEntry, PackManifest} from '@/models/PackManifest';

import type {DownloadFailure} from './DownloadError';
import {findSupportedPack} from './manifest';

export type RegionState =
  /** No manifest has been fetched yet. */
  | 'unknown'
  | 'not_published'
  | 'unsupported_format'
  | 'not_installed'
  | 'downloading'
  | 'paused'
  | 'failed'
  | 'installed'
  | 'update_available'
  | 'damaged';

/** The outcome so far of a region's latest download attempt. It is not persisted. */
export interface DownloadAttempt {
  bytesPerSecond?: number;
  failure?: DownloadFailure;
}

interface RegionFacts extends MapRegion, DownloadAttempt {
  isDamaged: boolean;
}

export interface RegionSummary extends RegionFacts {
  state: RegionState;
  /** The pack that a download, resume, retry or update fetches. */
  targetPack: PackEntry | null;
}

export function summarizeRegion(
  region: RegionFacts,
  manifest: PackManifest | null,
): RegionSummary {
  const publishedPack = manifest && findSupportedPack(manifest, region.id);
  return {
    ...region,
    state:
      getLocalState(region, publishedPack) ??
      getPublicationState(region, manifest),
    targetPack:
      region.failure?.reason === 'version_changed'
        ? region.failure.publishedPack
        : (region.download?.pack ?? publishedPack),
  };
}

/** Null when the device has no file of the region. */
function getLocalState(
  {download, failure, installedPack, isDamaged}: RegionFacts,
  publishedPack: PackEntry | null,
): RegionState | null {
  if (download && failure) {
    return 'failed';
  }
  if (download) {
    return download.isPaused ? 'paused' : 'downloading';
  }
  if (!installedPack) {
    return null;
  }
  if (isDamaged) {
    return 'damaged';
  }
  return publishedPack && publishedPack.version !== installedPack.version
    ? 'update_available'
    : 'installed';
}

function getPublicationState(
  {id}: MapRegion,
  manifest: PackManifest | null,
): RegionState {
  if (!manifest) {
    return 'unknown';
  }
  if (findSupportedPack(manifest, id)) {
    return 'not_installed';
  }
  return manifest.packs.some(pack => pack.regionId === id)
    ? 'unsupported_format'
    : 'not_published';
}
