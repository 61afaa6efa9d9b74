import {SECOND_MS} from '@/constants/time';
import {systemClock} from '@/services/Clock';

import {SpeechQueue} from './SpeechQueue';

/** Enqueues "first" and "second" on a speaker whose speech the test settles. */
function startQueue() {
  const calls = [];
  const speeches = [];
  const speaker = {
    speak(text) {
      calls.push(text);
      return new Promise((resolve, reject) => speeches.push({resolve, reject}));
    },
    stop: async () => void calls.push('stop'),
  };
  const callbacks = {onSpeakingChange: jest.fn(), onError: jest.fn()};
  const queue = new SpeechQueue({speaker, clock: systemClock, ...callbacks});
  const enqueueText = text => queue.enqueue({id: text, text, voiceId: null});
  enqueueText('first');
  enqueueText('second');
  return {queue, enqueueText, calls, speeches, ...callbacks};
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers();
});

it('starts an utterance only when the previous one has finished', async () => {
  const {calls, speeches} = startQueue();
  await flushPromises();
  expect(calls).toEqual(['first']);

  speeches[0].resolve();
  await flushPromises();
  expect(calls).toEqual(['first', 'second']);
});

it('continues after a failure', async () => {
  const {calls, speeches} = startQueue();
  speeches[0].reject(new Error('engine failed'));
  await flushPromises();
  expect(calls).toEqual(['first', 'second']);
});

it('stops an utterance that never finishes before it starts the next', async () => {
  const {calls} = startQueue();
  await jest.advanceTimersByTimeAsync(20 * SECOND_MS);
  expect(calls).toEqual(['first', 'stop', 'second']);
});

it('replaces the waiting utterances with one enqueued after clear', async () => {
  const {queue, enqueueText, calls} = startQueue();
  queue.clear();
  enqueueText('third');
  await flushPromises();
  expect(calls).toEqual(['first', 'stop', 'third']);
});

it('reports silence after clear', async () => {
  const {queue, onSpeakingChange} = startQueue();
  queue.clear();
  await flushPromises();
  expect(onSpeakingChange.mock.calls).toEqual([['first'], [null]]);
});
