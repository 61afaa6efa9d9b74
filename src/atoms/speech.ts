import {atom} from 'jotai';

import {SpeechQueue, type Utterance} from '@/features/briefings/SpeechQueue';

import {logErrorAtom} from './diagnostics';
import {servicesAtom} from './services';

/** The id of the utterance that is playing. */
export const speakingIdAtom = atom<string | null>(null);

/** Created by the first utterance, because its callbacks need a setter. */
const speechQueueAtom = atom<SpeechQueue | null>(null);

export const enqueueSpeechAtom = atom(
  null,
  (get, set, utterance: Utterance) => {
    const {speaker, clock} = get(servicesAtom);
    const queue =
      get(speechQueueAtom) ??
      new SpeechQueue({
        speaker,
        clock,
        onSpeakingChange: utteranceId => set(speakingIdAtom, utteranceId),
        onError: error => set(logErrorAtom, 'speech.speak', error),
      });
    set(speechQueueAtom, queue);
    queue.enqueue(utterance);
  },
);

export const stopSpeechAtom = atom(null, get => get(speechQueueAtom)?.clear());
