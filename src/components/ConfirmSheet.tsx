import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {Text} from './Text';

interface Props {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: Props) {
  const {t} = useTranslation();
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onCancel}>
      <Text className="text-gray-600">{message}</Text>
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
          className="min-w-[40%] grow"
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={onConfirm}
          className="min-w-[40%] grow"
        />
      </View>
    </BottomSheet>
  );
}
