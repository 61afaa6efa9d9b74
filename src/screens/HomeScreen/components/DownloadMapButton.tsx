import {useAtomValue} from 'jotai';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';

import {regionsAtom} from '@/atoms/regions';
import {Button} from '@/components/Button';
import {useAppNavigation} from '@/navigation/useAppNavigation';

export function DownloadMapButton() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const hasDownload = Object.values(useAtomValue(regionsAtom)).some(
    region => region.download,
  );
  return (
    <Button
      label={t(hasDownload ? 'home.viewDownload' : 'home.downloadMap')}
      icon={Download}
      onPress={() => navigation.navigate('Regions')}
    />
  );
}
