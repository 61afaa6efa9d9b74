import CircleStop from 'lucide-react-native/icons/circle-stop';
import Play from 'lucide-react-native/icons/play';
import {useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {showToast} from '@/components/showToast';
import {createExampleContext} from '@/features/briefings/createExampleContext';
import {renderBriefingText} from '@/features/briefings/renderBriefingText';
import {useSettings} from '@/hooks/useSettings';
import {useSpeech} from '@/hooks/useSpeech';
import {
  MAX_BRIEFING_LENGTH,
  type Briefings,
  type BriefingSlot,
} from '@/models/Briefing';
import {useServices} from '@/services/ServicesContext';

interface Props {
  slot: BriefingSlot;
  control: Control<Briefings>;
}

/** Speaks the text as it stands in the form, saved or not. */
export function PreviewButton({slot, control}: Props) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {altUnit} = useSettings().settings.units;
  const {text, voiceId} = useWatch({control, name: slot});
  const {speakingId, speakUtterance, stop} = useSpeech();
  const isSpeaking = speakingId === slot;
  const action = isSpeaking ? 'stop' : 'preview';

  function previewBriefing() {
    const context = createExampleContext(clock.getTimeMs(), altUnit);
    const spokenText = renderBriefingText(slot, text, context);
    if (spokenText === '') {
      showToast(t('briefings.nothingToSay'));
    } else {
      speakUtterance({id: slot, text: spokenText, voiceId});
    }
  }

  return (
    <Button
      label={t(`briefings.${action}`)}
      accessibilityLabel={t(`briefings.${action}Slot`, {
        slot: t(`briefings.slot.${slot}`),
      })}
      icon={isSpeaking ? CircleStop : Play}
      variant={isSpeaking ? 'primary' : 'tinted'}
      size="small"
      isDisabled={!isSpeaking && text.length > MAX_BRIEFING_LENGTH}
      onPress={isSpeaking ? stop : previewBriefing}
      className="min-h-12 min-w-[120px]"
    />
  );
}
