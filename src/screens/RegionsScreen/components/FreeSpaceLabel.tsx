import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {colors} from '@/constants/colors';
import {formatFreeSpace} from '@/features/regions/formatDownload';
import {useFreeBytes} from '@/hooks/useFreeBytes';
import {useWindowLayout} from '@/hooks/useWindowLayout';

export function FreeSpaceLabel() {
  const {t} = useTranslation();
  const {isNarrow} = useWindowLayout();
  const freeBytes = useFreeBytes();
  if (freeBytes === undefined) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-1.5 pr-2.5">
      {!isNarrow && <HardDrive size={16} color={colors.gray[600]} />}
      <Text className="text-sm text-gray-600">
        {t('regions.free', {size: formatFreeSpace(freeBytes)})}
      </Text>
    </View>
  );
}
