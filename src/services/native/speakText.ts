import Speech, {
  type EventProps,
  type VoiceOptions,
} from '@mhpdev/react-native-speech';
import {Platform, type EventSubscription} from 'react-native';

/** The library defaults to 0.5 everywhere, which is half speed on Android. */
const ANDROID_NORMAL_RATE = 1;
const IOS_NORMAL_RATE = 0.5;

/** Covers the start of the Android engine. */
const BASE_TIMEOUT_MS = 15_000;
/** About three times the duration of normal speech. */
const TIMEOUT_PER_CHARACTER_MS = 200;

function createVoiceOptions(voiceId: string | null): VoiceOptions {
  return {
    ...(voiceId !== null && {voice: voiceId}),
    rate: Platform.OS === 'android' ? ANDROID_NORMAL_RATE : IOS_NORMAL_RATE,
    silentMode: 'ignore',
    ducking: true,
  };
}

/** Settles when the utterance ends. `Speech.speak` resolves as soon as it is queued. */
export async function speakText(
  text: string,
  voiceId: string | null,
): Promise<void> {
  const timeoutMs = BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS;
  const subscriptions: EventSubscription[] = [];
  let timerId: ReturnType<typeof setTimeout> | undefined;

  try {
    await new Promise<void>((resolve, reject) => {
      const utteranceId = Speech.speak(text, createVoiceOptions(voiceId)).catch(
        reject,
      );

      // An event can arrive before the id does, or belong to an earlier utterance.
      function createListener(settle: () => void) {
        return async (event: EventProps) => {
          if (event.id === (await utteranceId)) {
            settle();
          }
        };
      }

      const rejectUtterance = () =>
        reject(new Error(`Speech engine failed with voiceId=${voiceId}`));
      subscriptions.push(
        Speech.onFinish(createListener(resolve)),
        Speech.onStopped(createListener(resolve)),
        Speech.onError(createListener(rejectUtterance)),
      );
      timerId = setTimeout(() => {
        reject(new Error(`Speech did not end within timeoutMs=${timeoutMs}`));
        // A stalled utterance would block every later one.
        Speech.stop().catch(reject);
      }, timeoutMs);
    });
  } finally {
    clearTimeout(timerId);
    subscriptions.forEach(subscription => subscription.remove());
  }
}
