import VolumeOff from 'lucide-react-native/icons/volume-off';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {useSettings} from '@/hooks/useSettings';

/** Muting is set in Display Mode and outlasts the flight, so this screen must reveal it. */
export function MutedNotice() {
  const {t} = useTranslation();
  const {settings, updateSettings} = useSettings();
  if (!settings.briefingsMuted) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={VolumeOff}
      message={t('briefings.muted.message')}>
      <Button
        label={t('briefings.muted.action')}
        size="small"
        onPress={() => updateSettings({briefingsMuted: false})}
      />
    </Notice>
  );
}
