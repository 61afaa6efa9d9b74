import {PACK_DIRECTORY, REGION_COVERAGE} from '@/constants/regions';
import {writeRecord} from '@/features/storage/records';

/** Call before `renderApp`. The default bytes are not a readable pack. */
export function seedInstalledRegion(
  services,
  {regionId = 'europe', version = '1', bytes = new Uint8Array(1000)} = {},
) {
  const installedPack = {
    regionId,
    version,
    sizeBytes: bytes.length,
    coverage: REGION_COVERAGE[regionId],
    filePath: `${PACK_DIRECTORY}/${regionId}-${version}.pmtiles`,
    installedAt: Date.parse('2027-05-01T10:00:00Z'),
  };
  services.fileStore.files.set(installedPack.filePath, bytes);
  writeRecord(services.keyValueStore, `region/${regionId}`, {
    id: regionId,
    installedPack,
    download: null,
  });
  return installedPack;
}
