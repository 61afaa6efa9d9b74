import type {Speaker, Voice} from '@/services/Speaker';

import {logActivity} from '../activityLog';
import {getPreviewSettings} from '../previewSettings';
import {simulateSystemCall} from './simulateSystemCall';

const SPEECH_MS_PER_CHARACTER = 70;

const VOICES: Voice[] = [
  {id: 'preview-en-gb', name: 'Preview voice 1', language: 'en-GB'},
  {id: 'preview-en-us', name: 'Preview voice 2', language: 'en-US'},
  {id: 'preview-fr-fr', name: 'Preview voice 3', language: 'fr-FR'},
];

/** Audible where the browser has a voice. The duration is simulated, so it works without one. */
export function createFakeSpeaker(): Speaker {
  let finishSpeech = () => {};
  return {
    async speak(text, voiceId) {
      await simulateSystemCall('speak');
      logActivity(`Spoke: ${text}`);
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = VOICES.find(({id}) => id === voiceId)?.language ?? 'en';
      speechSynthesis.speak(utterance);
      return new Promise(resolve => {
        finishSpeech = resolve;
        setTimeout(resolve, text.length * SPEECH_MS_PER_CHARACTER);
      });
    },
    async stop() {
      speechSynthesis.cancel();
      finishSpeech();
    },
    async listVoices() {
      await simulateSystemCall('listVoices');
      return getPreviewSettings().hasVoices ? VOICES : [];
    },
    openVoiceSettings: async () => logActivity('Opened the voice settings'),
  };
}
