import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from './Button';
import {Text} from './Text';

export interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The content of a sheet that asks a question. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmationProps) {
  const {t} = useTranslation();
  return (
    <>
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
    </>
  );
}
