import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/colors';

interface Props {
  isCapturing: boolean;
  hasFailed: boolean;
  onCapture: () => void;
  onSwitchCamera: () => void;
}

export function CaptureControls({
  isCapturing,
  hasFailed,
  onCapture,
  onSwitchCamera,
}: Props) {
  const {t} = useTranslation();
  return (
    <View className="gap-3.5">
      <Text
        role={hasFailed ? 'alert' : undefined}
        className={twJoin(
          'self-center overflow-hidden rounded-lg px-3 py-1.5 text-center font-medium text-md text-white',
          hasFailed ? 'bg-error' : 'bg-transparent',
        )}>
        {hasFailed ? t('crew.camera.captureFailed') : t('crew.camera.hint')}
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
