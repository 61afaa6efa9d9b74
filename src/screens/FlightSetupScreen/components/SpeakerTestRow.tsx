import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {briefingsAtom} from '@/atoms/briefings';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import type {useSpeech} from '@/hooks/useSpeech';

const SPEECH_ID = 'speakerTest';

interface Props {
  speech: ReturnType<typeof useSpeech>;
}

export function SpeakerTestRow({speech}: Props) {
  const {t} = useTranslation();
  const {speakingId, speakUtterance, stop} = speech;
  const {voiceId} = useAtomValue(briefingsAtom).departure;
  const isSpeaking = speakingId === SPEECH_ID;

  const startTest = () =>
    speakUtterance({
      id: SPEECH_ID,
      text: t('flightSetup.speaker.spokenText'),
      voiceId,
    });

  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <Text className="min-w-28 flex-1 text-xs text-gray-600">
        {t('flightSetup.speaker.hint')}
      </Text>
      <Button
        label={t(`flightSetup.speaker.${isSpeaking ? 'stop' : 'test'}`)}
        icon={isSpeaking ? CircleStop : Volume2}
        variant="tinted"
        size="small"
        onPress={isSpeaking ? stop : startTest}
      />
    </View>
  );
}
