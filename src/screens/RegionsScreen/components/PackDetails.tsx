import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {Text} from '@/components/Text';
import {formatPackVersion, formatSize} from '@/features/regions/formatDownload';
import type {RegionSummary} from '@/features/regions/summarizeRegion';

/** The size and version of the region's pack, or the reason that it has none. */
export function PackDetails({region}: {region: RegionSummary}) {
  const {t} = useTranslation();
  const pack =
    region.state === 'installed'
      ? region.installedPack
      : (region.targetPack ?? region.installedPack);

  if (!pack) {
    return (
      <Text className="text-sm text-gray-600">
        {match(region.state)
          .with('not_published', 'unsupported_format', state =>
            t(`regions.unavailable.${state}`),
          )
          .otherwise(() => t('regions.unavailable.unknown'))}
      </Text>
    );
  }
  return (
    <>
      <Text className="font-semibold text-md">
        {formatSize(pack.sizeBytes)}
      </Text>
      <Text className="text-xs text-gray-600">
        {formatPackVersion(pack.version)}
      </Text>
    </>
  );
}
