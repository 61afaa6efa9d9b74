import {atom} from 'jotai';

import {
  mapRegionSchema,
  type InstalledPack,
  type MapRegion,
  type PackDownload,
} from '@/models/MapRegion';
import {regionIdSchema, type RegionId} from '@/models/RegionId';

import {createCollectionAtoms} from './createCollectionAtoms';
import {createRecordAtom} from './createRecordAtom';
import {servicesAtom} from './services';

const storedRegions = createCollectionAtoms('region/', mapRegionSchema);

export const regionsAtom = atom((get): Record<RegionId, MapRegion> => {
  const getMapRegion = (id: RegionId) =>
    get(storedRegions.itemsAtom).find(region => region.id === id) ?? {
      id,
      installedPack: null,
      download: null,
    };
  return {
    world: getMapRegion('world'),
    north_america: getMapRegion('north_america'),
    europe: getMapRegion('europe'),
    asia: getMapRegion('asia'),
  };
});

export const updateRegionAtom = atom(
  null,
  (get, set, regionId: RegionId, changes: Partial<Omit<MapRegion, 'id'>>) =>
    set(storedRegions.saveItemAtom, {
      ...get(regionsAtom)[regionId],
      ...changes,
    }),
);

const installedPacksAtom = atom(get =>
  Object.values(get(regionsAtom)).flatMap(region => region.installedPack ?? []),
);

/** The files of installed packs that the last check found missing or truncated. */
export const damagedFilePathsAtom = atom<string[]>([]);

export const checkInstalledPacksAtom = atom(null, async (get, set) => {
  const {fileStore} = get(servicesAtom);
  const damagedFilePaths = [];
  for (const {filePath, sizeBytes} of get(installedPacksAtom)) {
    if ((await fileStore.getSizeBytes(filePath)) !== sizeBytes) {
      damagedFilePaths.push(filePath);
    }
  }
  set(damagedFilePathsAtom, damagedFilePaths);
});

export const selectedRegionIdAtom = createRecordAtom(
  'selectedRegionId',
  regionIdSchema.nullable(),
  null,
);

/** The pack that the maps draw: that of the selected region, else any intact one. */
export const activePackAtom = atom((get): InstalledPack | null => {
  const intactPacks = get(installedPacksAtom).filter(
    pack => !get(damagedFilePathsAtom).includes(pack.filePath),
  );
  return (
    intactPacks.find(pack => pack.regionId === get(selectedRegionIdAtom)) ??
    intactPacks.at(0) ??
    null
  );
});

/** One record write installs the complete download, so a kill leaves the old or the new pack. */
export const installPackAtom = atom(
  null,
  async (get, set, {pack, filePath}: PackDownload) => {
    const {clock, fileStore} = get(servicesAtom);
    const {regionId, version, sizeBytes, coverage} = pack;
    const previousPack = get(regionsAtom)[regionId].installedPack;
    if (!previousPack) {
      // An additional region does not replace the active one.
      set(selectedRegionIdAtom, get(activePackAtom)?.regionId ?? regionId);
    }
    const installedAt = clock.getTimeMs();
    set(updateRegionAtom, regionId, {
      installedPack: {
        regionId,
        version,
        sizeBytes,
        coverage,
        filePath,
        installedAt,
      },
      download: null,
    });
    if (previousPack) {
      await fileStore.removeFile(previousPack.filePath);
    }
  },
);
