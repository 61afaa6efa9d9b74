import Speech from '@mhpdev/react-native-speech';
import {Linking, Platform} from 'react-native';

import {i18n} from '@/i18n';

import type {Speaker, Voice} from '../Speaker';
import {speakText} from './speakText';

/** Android names a voice by its identifier, such as `en-gb-x-gba-local`. */
function numberVoicesByLanguage(voices: Voice[]): Voice[] {
  const voiceCounts = new Map<string, number>();
  return [...voices]
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map(voice => {
      const number = (voiceCounts.get(voice.language) ?? 0) + 1;
      voiceCounts.set(voice.language, number);
      return {...voice, name: i18n.t('common.numberedVoice', {number})};
    });
}

export const nativeSpeaker: Speaker = {
  speak: speakText,

  stop: () => Speech.stop(),

  // The library is patched to omit the Android voices that need a network connection.
  async listVoices() {
    const voices = (await Speech.getAvailableVoices()).map(
      ({identifier, name, language}) => ({id: identifier, name, language}),
    );
    return Platform.OS === 'android' ? numberVoicesByLanguage(voices) : voices;
  },

  // iOS has no public link to its voice settings.
  openVoiceSettings: () =>
    Platform.OS === 'android'
      ? Speech.openVoiceDataInstaller()
      : Linking.openSettings(),
};
