import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {activeFlightAtom} from '@/atoms/flight';
import {regionSummariesAtom} from '@/atoms/regionsCatalog';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {RESERVED_FREE_BYTES} from '@/features/regions/assertFreeSpace';
import {formatFailure, formatSize} from '@/features/regions/formatDownload';
import {useKeepAwake} from '@/hooks/useKeepAwake';

import {FreeSpaceLabel} from './components/FreeSpaceLabel';
import {NextStepButton} from './components/NextStepButton';
import {RegionGrid} from './components/RegionGrid';
import {useManifestRefresh} from './useManifestRefresh';

export function RegionsScreen() {
  const {t} = useTranslation();
  const manifestFailure = useManifestRefresh();
  const activeFlight = useAtomValue(activeFlightAtom);
  const regions = useAtomValue(regionSummariesAtom);
  const isFocused = useIsFocused();
  // A locked screen suspends the app, and with it the download.
  useKeepAwake(isFocused && regions.some(({state}) => state === 'downloading'));

  return (
    <Screen
      title={t('regions.title')}
      headerAction={<FreeSpaceLabel />}
      footer={!activeFlight && <NextStepButton />}>
      <View className="grow gap-4">
        {manifestFailure && (
          <Notice
            tone="warning"
            icon={CloudOff}
            title={t('regions.refreshFailed')}
            message={formatFailure(manifestFailure)}
          />
        )}
        <RegionGrid />
        <Text className="text-xs text-gray-600">
          {t('regions.footnote', {reserve: formatSize(RESERVED_FREE_BYTES)})}
        </Text>
      </View>
    </Screen>
  );
}
