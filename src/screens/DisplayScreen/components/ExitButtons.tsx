import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {useWindowLayout} from '@/hooks/useWindowLayout';

interface Props {
  onLeave: () => void;
  onEndFlight: () => void;
}

export function ExitButtons({onLeave, onEndFlight}: Props) {
  const {t} = useTranslation();
  const size = useWindowLayout().isCompact ? 'small' : 'large';
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label={t('display.menu.leave')}
        variant="secondary"
        size={size}
        onPress={onLeave}
        className="grow"
      />
      <Button
        label={t('display.menu.endFlight')}
        size={size}
        onPress={onEndFlight}
        className="grow"
      />
    </View>
  );
}
