import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {activePackAtom} from '@/atoms/regions';
import {Notice} from '@/components/Notice';
import {DownloadProgress} from '@/components/regions/DownloadProgress';
import {colors} from '@/constants/colors';
import {formatFailure} from '@/features/regions/formatDownload';
import type {RegionSummary} from '@/features/regions/summarizeRegion';

import {DeletePackButton} from './DeletePackButton';
import {DownloadButton} from './DownloadButton';
import {PackDetails} from './PackDetails';
import {RegionCardHeader} from './RegionCardHeader';
import {SelectRegionButton} from './SelectRegionButton';

interface Props {
  region: RegionSummary;
  isLoading: boolean;
}

export function RegionCard({region, isLoading}: Props) {
  const {t} = useTranslation();
  const isActive = useAtomValue(activePackAtom)?.regionId === region.id;
  const {download, failure, installedPack, isDamaged, state} = region;
  const isSelectable = installedPack !== null && !isDamaged && !isActive;
  const canDeletePack =
    (download ?? installedPack) !== null && state !== 'downloading';

  return (
    <View
      testID={`region-${region.id}`}
      className="grow overflow-hidden rounded-xl border border-gray-200 bg-white">
      <RegionCardHeader region={region} isActive={isActive} />
      {(failure || state === 'damaged') && (
        <View className="px-2.5 pt-2.5">
          <Notice
            tone="error"
            message={failure ? formatFailure(failure) : t('regions.damaged')}
          />
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 py-2.5 pl-4 pr-2.5">
        <View className="min-h-11 grow basis-[84px] justify-center">
          {download ? (
            <DownloadProgress
              region={region}
              download={download}
              background="light"
            />
          ) : (
            <PackDetails region={region} />
          )}
        </View>
        <View className="flex-row items-center gap-1">
          {isLoading && (
            <ActivityIndicator
              accessible
              tabIndex={0}
              aria-label={t('common.loading')}
              color={colors.primary.DEFAULT}
              className="px-1.5"
            />
          )}
          {isSelectable && <SelectRegionButton regionId={region.id} />}
          <DownloadButton region={region} />
          {canDeletePack && (
            <DeletePackButton
              regionId={region.id}
              field={download ? 'download' : 'installedPack'}
            />
          )}
        </View>
      </View>
    </View>
  );
}
