import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';

interface Props {
  onRetake: () => void;
  onAccept: () => void;
}

export function ReviewControls({onRetake, onAccept}: Props) {
  const {t} = useTranslation();
  return (
    <View className="flex-row gap-3">
      <Button
        label={t('crew.camera.retake')}
        variant="secondary"
        onPress={onRetake}
        className="flex-1"
      />
      <Button
        label={t('crew.camera.use')}
        onPress={onAccept}
        className="flex-1"
      />
    </View>
  );
}
