import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {activeFlightAtom} from '@/atoms/flight';
import {activePackAtom} from '@/atoms/regions';
import {regionSummariesAtom} from '@/atoms/regionsCatalog';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {RESERVED_FREE_BYTES} from '@/features/regions/assertFreeSpace';
import {formatSize} from '@/features/regions/formatDownload';
import {useKeepAwake} from '@/hooks/useKeepAwake';
import {useWindowLayout} from '@/hooks/useWindowLayout';

import {FreeSpaceLabel} from './components/FreeSpaceLabel';
import {ManifestNotice} from './components/ManifestNotice';
import {NextStepButton} from './components/NextStepButton';
import {RegionGrid} from './components/RegionGrid';
import {useManifestRefresh} from './useManifestRefresh';

export function RegionsScreen() {
  const {t} = useTranslation();
  const activeFlight = useAtomValue(activeFlightAtom);
  const activePack = useAtomValue(activePackAtom);
  const regions = useAtomValue(regionSummariesAtom);
  const {failure, isPending, refetch} = useManifestRefresh();
  const {isCompact, isLandscape, isWide} = useWindowLayout();
  const isFocused = useIsFocused();
  // A locked screen suspends the app, and with it the download.
  useKeepAwake(isFocused && regions.some(({state}) => state === 'downloading'));

  // A download reports connection failures on its own card.
  const hasDownload = regions.some(({download}) => download);
  // Until a map is installed, a phone in landscape needs its whole height for a card.
  const hasFooter = activePack !== null || !(isCompact && isLandscape);
  // The margin aligns the footer's button with the second column of cards.
  const nextStepButton = !activeFlight && (
    <NextStepButton className={twJoin(hasFooter && isWide && '-ml-3')} />
  );

  return (
    <Screen
      title={t('regions.title')}
      headerAction={<FreeSpaceLabel />}
      footer={hasFooter && nextStepButton}>
      <View className="grow gap-4">
        {failure && !hasDownload && (
          <ManifestNotice failure={failure} onRetry={refetch} />
        )}
        <RegionGrid regions={regions} isManifestPending={isPending} />
        <Text className="text-xs text-gray-600">
          {t('regions.footnote', {reserve: formatSize(RESERVED_FREE_BYTES)})}
        </Text>
        {!hasFooter && nextStepButton}
      </View>
    </Screen>
  );
}
