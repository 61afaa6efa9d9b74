import VolumeX from 'lucide-react-native/icons/volume-x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Section} from '@/components/Section';
import {SwitchRow} from '@/components/SwitchRow';
import {useFlightActions} from '@/hooks/useFlightActions';
import {BRIEFING_SLOTS} from '@/models/Briefing';

import {BriefingButton} from './BriefingButton';

export function BriefingControls() {
  const {t} = useTranslation();
  const {playBriefing, stopBriefing, speakingSlot, isMuted, setMuted} =
    useFlightActions();

  return (
    <Section title={t('display.menu.briefings')}>
      <View className="flex-row gap-2">
        {BRIEFING_SLOTS.map(slot => (
          <BriefingButton
            key={slot}
            slot={slot}
            isSpeaking={slot === speakingSlot}
            onPlay={() => playBriefing(slot)}
            onStop={stopBriefing}
          />
        ))}
      </View>
      <SwitchRow
        icon={VolumeX}
        title={t('display.menu.mute')}
        caption={t('display.menu.muteCaption')}
        value={isMuted}
        onChange={setMuted}
      />
    </Section>
  );
}
