export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag, such as `en-GB`. */
  language: string;
}

export interface Speaker {
  /** Resolves when the text has been spoken or stopped. A null or unknown `voiceId` selects the default voice. */
  speak(text: string, voiceId: string | null): Promise<void>;
  stop(): Promise<void>;
  /** Lists the voices that work offline. */
  listVoices(): Promise<Voice[]>;
  openVoiceSettings(): Promise<void>;
}
