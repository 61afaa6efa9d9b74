import {atom} from 'jotai';

import {
  getDownloadFailure,
  type DownloadFailure,
} from '@/features/regions/DownloadError';
import {fetchManifest} from '@/features/regions/manifest';
import {summarizeRegion} from '@/features/regions/summarizeRegion';
import {packManifestSchema} from '@/models/PackManifest';

import {createRecordAtom} from './createRecordAtom';
import {damagedFilePathsAtom, regionsAtom} from './regions';
import {downloadAttemptsAtom} from './regionsDownload';
import {servicesAtom} from './services';

/** The last valid manifest, which supplies sizes and versions while offline. */
const manifestAtom = createRecordAtom(
  'packManifest',
  packManifestSchema.nullable(),
  null,
);

/** Resolves to null on success. */
export const refreshManifestAtom = atom(
  null,
  async (get, set, signal?: AbortSignal): Promise<DownloadFailure | null> => {
    try {
      set(manifestAtom, await fetchManifest(get(servicesAtom), signal));
      return null;
    } catch (error) {
      return getDownloadFailure(error);
    }
  },
);

export const regionSummariesAtom = atom(get =>
  Object.values(get(regionsAtom)).map(region => {
    const isDamaged = get(damagedFilePathsAtom).some(
      filePath => filePath === region.installedPack?.filePath,
    );
    return summarizeRegion(
      {...region, ...get(downloadAttemptsAtom)[region.id], isDamaged},
      get(manifestAtom),
    );
  }),
);
