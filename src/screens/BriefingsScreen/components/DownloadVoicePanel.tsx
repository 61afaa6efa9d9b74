import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';

import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useServices} from '@/services/ServicesContext';

export function DownloadVoicePanel() {
  const {t} = useTranslation();
  const {speaker} = useServices();
  const runAction = useGuardedAction();
  // iOS has no public link to its voice settings, so the hint gives the steps.
  const hint =
    Platform.OS === 'ios'
      ? t('briefings.voice.downloadStepsIos')
      : t('briefings.voice.downloadHint');

  return (
    <View className="gap-2.5">
      <Text className="text-xs text-gray-600">{hint}</Text>
      <Button
        label={t('briefings.voice.download')}
        icon={Download}
        variant="tinted"
        size="small"
        onPress={() =>
          runAction(
            'voices.openSettings',
            () => speaker.openVoiceSettings(),
            t('common.openFailed'),
          )
        }
      />
    </View>
  );
}
