import {useAtomValue} from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {match, P} from 'ts-pattern';

import {activePackAtom} from '@/atoms/regions';
import {regionSummariesAtom} from '@/atoms/regionsCatalog';
import {DownloadProgress} from '@/components/regions/DownloadProgress';
import {PictureCaption} from '@/components/regions/PictureCaption';
import {RegionPicture} from '@/components/regions/RegionPicture';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/colors';
import {formatFreeSpace} from '@/features/regions/formatDownload';
import {useFreeBytes} from '@/hooks/useFreeBytes';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Shows the active region or, without one, a region that is downloading or damaged. */
export function MapStatusCard() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const freeBytes = useFreeBytes();
  const activePack = useAtomValue(activePackAtom);
  const regions = useAtomValue(regionSummariesAtom);

  const downloadRegion =
    regions.find(({state}) => state === 'downloading') ??
    regions.find(({download}) => download);
  const region =
    regions.find(({id}) => id === activePack?.regionId) ??
    downloadRegion ??
    regions.find(({isDamaged}) => isDamaged);
  const status = match({activePack, state: region?.state})
    .with({activePack: P.nonNullable}, () => t('home.map.ready'))
    .with({state: 'damaged'}, () => t('home.map.damaged'))
    .with({state: P.string}, ({state}) => t(`regions.state.${state}`))
    .otherwise(() => t('home.map.grid'));

  return (
    <Touchable
      onPress={() => navigation.navigate('Regions')}
      className="grow justify-end">
      <RegionPicture regionId={region?.id ?? 'world'} />
      {!activePack && (
        <View className="absolute inset-0 bg-display-background/40" />
      )}
      <PictureCaption
        title={region ? t(`regions.name.${region.id}`) : t('home.map.none')}
        subtitle={
          freeBytes === undefined
            ? status
            : t('home.map.subtitle', {status, size: formatFreeSpace(freeBytes)})
        }
        trailing={<ChevronRight size={22} color={colors.white} />}>
        {activePack && downloadRegion && (
          <Text className="font-semibold text-xs text-white">
            {t('home.map.download', {
              name: t(`regions.name.${downloadRegion.id}`),
              state: t(`regions.state.${downloadRegion.state}`),
            })}
          </Text>
        )}
        {downloadRegion?.download && (
          <DownloadProgress
            key={downloadRegion.id}
            region={downloadRegion}
            download={downloadRegion.download}
            background="dark"
          />
        )}
      </PictureCaption>
    </Touchable>
  );
}
