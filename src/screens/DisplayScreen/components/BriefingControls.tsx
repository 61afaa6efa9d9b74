import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import VolumeX from 'lucide-react-native/icons/volume-x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/Chip';
import {Section} from '@/components/Section';
import {SwitchRow} from '@/components/SwitchRow';
import {useFlightActions} from '@/hooks/useFlightActions';
import {BRIEFING_SLOTS} from '@/models/Briefing';

export function BriefingControls() {
  const {t} = useTranslation();
  const {playBriefing, stopBriefing, speakingSlot, isMuted, setMuted} =
    useFlightActions();

  return (
    <Section title={t('display.menu.briefings')}>
      <View className="flex-row flex-wrap gap-x-2">
        {BRIEFING_SLOTS.map(slot => {
          const name = t(`briefings.slot.${slot}`);
          const isSpeaking = slot === speakingSlot;
          return (
            <Chip
              key={slot}
              label={name}
              icon={isSpeaking ? Square : Play}
              accessibilityLabel={t(
                isSpeaking
                  ? 'display.menu.stopBriefing'
                  : 'display.menu.playBriefing',
                {name},
              )}
              onPress={() => (isSpeaking ? stopBriefing() : playBriefing(slot))}
            />
          );
        })}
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
