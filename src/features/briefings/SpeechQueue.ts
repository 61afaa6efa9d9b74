import {SECOND_MS} from '@/constants/time';
import type {Clock} from '@/services/Clock';
import type {Speaker} from '@/services/Speaker';

// Together these allow about three times the duration of English speech at the normal rate.
const BASE_TIMEOUT_MS = 15 * SECOND_MS;
const TIMEOUT_MS_PER_CHARACTER = 200;

export interface Utterance {
  /** Tells the UI what is playing. */
  id: string;
  text: string;
  voiceId: string | null;
  onFailure?: () => void;
}

interface Options {
  speaker: Speaker;
  clock: Clock;
  onSpeakingChange: (utteranceId: string | null) => void;
  onError: (error: unknown) => void;
}

/** Speaks one utterance at a time. One that fails or never finishes does not block the next. */
export class SpeechQueue {
  private waitingUtterances: Utterance[] = [];
  private isRunning = false;
  private interruptUtterance = () => {};

  constructor(private readonly options: Options) {}

  enqueue(utterance: Utterance): void {
    this.waitingUtterances.push(utterance);
    if (!this.isRunning) {
      void this.drainQueue();
    }
  }

  /** Stops the current utterance and discards the waiting ones. */
  clear(): void {
    this.waitingUtterances = [];
    this.interruptUtterance();
  }

  private async drainQueue(): Promise<void> {
    this.isRunning = true;
    let utterance = this.waitingUtterances.shift();
    while (utterance) {
      this.options.onSpeakingChange(utterance.id);
      try {
        await this.speakUtterance(utterance);
      } catch (error) {
        this.options.onError(error);
        utterance.onFailure?.();
      }
      utterance = this.waitingUtterances.shift();
    }
    this.isRunning = false;
    this.options.onSpeakingChange(null);
  }

  private async speakUtterance({text, voiceId}: Utterance): Promise<void> {
    const {speaker, clock} = this.options;
    const interruption = new Promise<'interrupted'>(resolve => {
      this.interruptUtterance = () => resolve('interrupted');
    });
    const cancelTimeout = clock.startTimeout(
      this.interruptUtterance,
      BASE_TIMEOUT_MS + text.length * TIMEOUT_MS_PER_CHARACTER,
    );
    try {
      const speech = speaker.speak(text, voiceId);
      if ((await Promise.race([speech, interruption])) === 'interrupted') {
        await speaker.stop();
      }
    } finally {
      cancelTimeout();
    }
  }
}
