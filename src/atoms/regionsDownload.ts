import {atom} from 'jotai';

import {
  getDownloadFailure,
  isPermanentFailure,
} from '@/features/regions/DownloadError';
import {downloadPack, prepareDownload} from '@/features/regions/downloadPack';
import {removeOrphanedFiles} from '@/features/regions/packFiles';
import type {DownloadAttempt} from '@/features/regions/summarizeRegion';
import type {PackDownload, PackField} from '@/models/MapRegion';
import type {PackEntry} from '@/models/PackManifest';
import type {RegionId} from '@/models/RegionId';

import {logErrorAtom} from './diagnostics';
import {
  checkInstalledPacksAtom,
  installPackAtom,
  regionsAtom,
  updateRegionAtom,
} from './regions';
import {servicesAtom} from './services';

interface DownloadJob {
  controller: AbortController;
  /** Never rejects. */
  completion: Promise<void>;
}

const jobsAtom = atom<Partial<Record<RegionId, DownloadJob>>>({});

export const downloadAttemptsAtom = atom<
  Partial<Record<RegionId, DownloadAttempt>>
>({});

const setAttemptAtom = atom(
  null,
  (get, set, regionId: RegionId, attempt: DownloadAttempt) =>
    set(downloadAttemptsAtom, {
      ...get(downloadAttemptsAtom),
      [regionId]: attempt,
    }),
);

/** Resolves when the region's job no longer writes to its file. */
const stopJobAtom = atom(null, async (get, _set, regionId: RegionId) => {
  const job = get(jobsAtom)[regionId];
  job?.controller.abort();
  await job?.completion;
});

const markPausedAtom = atom(null, (get, set, regionId: RegionId) => {
  const {download} = get(regionsAtom)[regionId];
  set(updateRegionAtom, regionId, {
    download: download && {...download, isPaused: true},
  });
});

const runDownloadAtom = atom(
  null,
  async (get, set, pack: PackEntry, signal: AbortSignal) => {
    const services = get(servicesAtom);
    const saveDownload = (download: PackDownload) =>
      set(updateRegionAtom, pack.regionId, {download});

    const previous = get(regionsAtom)[pack.regionId].download;
    const download = await prepareDownload(services.fileStore, pack, previous);
    if (signal.aborted) {
      return;
    }
    saveDownload(download);
    if (previous && previous.filePath !== download.filePath) {
      await services.fileStore.removeFile(previous.filePath);
    }

    try {
      await downloadPack(
        services,
        download,
        signal,
        (downloadedBytes, bytesPerSecond) => {
          saveDownload({...download, downloadedBytes});
          set(setAttemptAtom, pack.regionId, {bytesPerSecond});
        },
      );
    } catch (error) {
      if (isPermanentFailure(getDownloadFailure(error))) {
        set(markPausedAtom, pack.regionId);
      }
      throw error;
    }
    if (!signal.aborted) {
      await set(installPackAtom, download);
    }
  },
);

/**
 * Starts or resumes a download, replacing the region's running job. Resolves when
 * the job ends; a failure is reported through `downloadAttemptsAtom`.
 */
export const startDownloadAtom = atom(null, (get, set, pack: PackEntry) => {
  const {regionId} = pack;
  const controller = new AbortController();
  const completion = set(stopJobAtom, regionId)
    .then(() => set(runDownloadAtom, pack, controller.signal))
    .catch((error: unknown) => {
      if (!controller.signal.aborted) {
        set(logErrorAtom, 'regions.download', error);
        set(setAttemptAtom, regionId, {failure: getDownloadFailure(error)});
      }
    });
  set(jobsAtom, {...get(jobsAtom), [regionId]: {controller, completion}});
  set(setAttemptAtom, regionId, {});
  return completion;
});

export const pauseDownloadAtom = atom(
  null,
  async (get, set, regionId: RegionId) => {
    set(markPausedAtom, regionId);
    await set(stopJobAtom, regionId);
  },
);

/** Deletes the partial or the installed pack of a region, as `field` selects. */
export const deletePackAtom = atom(
  null,
  async (get, set, regionId: RegionId, field: PackField) => {
    const filePath = get(regionsAtom)[regionId][field]?.filePath;
    if (filePath !== undefined) {
      // The record goes first: after a kill, the next launch removes the orphaned file.
      set(updateRegionAtom, regionId, {[field]: null});
      set(setAttemptAtom, regionId, {});
      await set(stopJobAtom, regionId);
      await get(servicesAtom).fileStore.removeFile(filePath);
    }
  },
);

const hasRemovedOrphansAtom = atom(false);

/**
 * Runs at launch and on each return to the foreground. Running jobs restart too,
 * because a request that spans a suspension may never settle.
 */
export const recoverRegionsAtom = atom(null, async (get, set) => {
  await set(checkInstalledPacksAtom);
  if (!get(hasRemovedOrphansAtom)) {
    set(hasRemovedOrphansAtom, true);
    await removeOrphanedFiles(
      get(servicesAtom).fileStore,
      Object.values(get(regionsAtom)),
    );
  }
  const interruptedDownloads = Object.values(get(regionsAtom))
    .flatMap(region => region.download ?? [])
    .filter(download => !download.isPaused);
  await Promise.all(
    interruptedDownloads.map(({pack}) => set(startDownloadAtom, pack)),
  );
});
