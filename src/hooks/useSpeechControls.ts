import {useAtomValue, useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';

import {
  enqueueSpeechAtom,
  speakingIdAtom,
  stopSpeechAtom,
} from '@/atoms/speech';
import {showToast} from '@/components/showToast';
import type {Utterance} from '@/features/briefings/SpeechQueue';

/** Speech on the operator's request: it replaces whatever is playing, and a failure is shown. */
export function useSpeechControls() {
  const {t} = useTranslation();
  const speakingId = useAtomValue(speakingIdAtom);
  const enqueueSpeech = useSetAtom(enqueueSpeechAtom);
  const stop = useSetAtom(stopSpeechAtom);

  function speakUtterance(utterance: Utterance) {
    stop();
    enqueueSpeech({
      ...utterance,
      onFailure: () => showToast(t('briefings.speechFailed')),
    });
  }

  return {speakingId, speakUtterance, stop};
}
