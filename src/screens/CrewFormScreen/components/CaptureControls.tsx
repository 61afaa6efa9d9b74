import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/colors';

interface Props {
  isCapturing: boolean;
  onCapture: () => void;
  onSwitchCamera: () => void;
}

export function CaptureControls({
  isCapturing,
  onCapture,
  onSwitchCamera,
}: Props) {
  const {t} = useTranslation();
  return (
    <View className="gap-5">
      <Text className="text-center font-medium text-md text-white">
        {t('crew.camera.hint')}
      </Text>
      <View className="flex-row items-center justify-center">
        <Touchable
          aria-label={t('crew.camera.capture')}
          disabled={isCapturing}
          onPress={onCapture}
          className="rounded-full border-4 border-white p-1">
          <View className="h-16 w-16 rounded-full bg-white" />
        </Touchable>
        <IconButton
          icon={SwitchCamera}
          label={t('crew.camera.switch')}
          color={colors.white}
          isDisabled={isCapturing}
          onPress={onSwitchCamera}
          className="absolute right-4 h-14 w-14 bg-white/15"
        />
      </View>
    </View>
  );
}
