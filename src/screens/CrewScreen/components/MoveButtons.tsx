import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {colors} from '@/constants/colors';

interface Props {
  name: string;
  index: number;
  memberCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function MoveButtons({name, index, memberCount, onMove}: Props) {
  const {t} = useTranslation();
  return (
    <View className="flex-row gap-2">
      <IconButton
        icon={ArrowUp}
        label={t('crew.list.moveUp', {name})}
        color={colors.primary.DEFAULT}
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
        className="bg-primary-tint"
      />
      <IconButton
        icon={ArrowDown}
        label={t('crew.list.moveDown', {name})}
        color={colors.primary.DEFAULT}
        isDisabled={index === memberCount - 1}
        onPress={() => onMove(index, index + 1)}
        className="bg-primary-tint"
      />
    </View>
  );
}
