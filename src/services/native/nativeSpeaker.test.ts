import {EventEmitter} from 'node:events';

import Speech from '@mhpdev/react-native-speech';

import {setPlatform} from '../../../test/native/setPlatform';
import {nativeSpeaker as speaker} from './nativeSpeaker';

const mockEmitter = new EventEmitter();

jest.mock('@mhpdev/react-native-speech', () => {
  const createSubscriber = eventName => listener => {
    mockEmitter.on(eventName, listener);
    return {remove: () => mockEmitter.off(eventName, listener)};
  };
  return {
    speak: jest.fn(async () => 'utterance'),
    stop: jest.fn(async () => {}),
    getAvailableVoices: jest.fn(),
    onFinish: createSubscriber('finish'),
    onStopped: createSubscriber('stopped'),
    onError: createSubscriber('failure'),
  };
});
jest.useFakeTimers();

/** Returns a function that resolves to `pending`, `resolved` or the error message. */
function startSpeaking() {
  let result = 'pending';
  speaker.speak('Welcome on board', null).then(
    () => (result = 'resolved'),
    error => (result = error.message),
  );
  return async () => {
    await jest.advanceTimersByTimeAsync(0);
    return result;
  };
}

afterEach(async () => {
  await jest.runAllTimersAsync();
  jest.clearAllMocks();
});

it.each(['finish', 'stopped'])('resolves on the %s event', async eventName => {
  const getResult = startSpeaking();
  expect(await getResult()).toBe('pending');

  mockEmitter.emit(eventName, {id: 'utterance'});

  expect(await getResult()).toBe('resolved');
});

it('ignores the end of an earlier utterance', async () => {
  const getResult = startSpeaking();

  mockEmitter.emit('stopped', {id: 'earlier'});

  expect(await getResult()).toBe('pending');
});

it('rejects on an error event that precedes the utterance id', async () => {
  const getResult = startSpeaking();

  mockEmitter.emit('failure', {id: 'utterance'});

  expect(await getResult()).toContain('Speech engine failed');
});

it('rejects when the engine cannot start', async () => {
  Speech.speak.mockRejectedValueOnce(new Error('Failed to initialize'));

  const getResult = startSpeaking();

  expect(await getResult()).toBe('Failed to initialize');
});

it('stops and rejects speech that never finishes', async () => {
  const getResult = startSpeaking();

  await jest.runAllTimersAsync();

  expect(await getResult()).toContain('did not end');
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

it('leaves no listener or timer after the utterance', async () => {
  const getResult = startSpeaking();
  mockEmitter.emit('finish', {id: 'utterance'});
  await getResult();

  expect(mockEmitter.eventNames()).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  ['android', 1],
  ['ios', 0.5],
])('speaks at the normal rate of %s', (platform, expectedRate) => {
  setPlatform(platform);

  startSpeaking();

  expect(Speech.speak.mock.lastCall[1].rate).toBe(expectedRate);
});

it('numbers the Android voices of each language', async () => {
  setPlatform('android');
  Speech.getAvailableVoices.mockResolvedValue([
    {identifier: 'en-us-x-iob-local', language: 'en-US'},
    {identifier: 'en-gb-x-gbb-local', language: 'en-GB'},
    {identifier: 'en-gb-x-gba-local', language: 'en-GB'},
  ]);

  expect(await speaker.listVoices()).toEqual([
    {id: 'en-gb-x-gba-local', language: 'en-GB', name: 'Voice 1'},
    {id: 'en-gb-x-gbb-local', language: 'en-GB', name: 'Voice 2'},
    {id: 'en-us-x-iob-local', language: 'en-US', name: 'Voice 1'},
  ]);
});

it('keeps the names of iOS voices', async () => {
  setPlatform('ios');
  Speech.getAvailableVoices.mockResolvedValue([
    {identifier: 'com.apple.Daniel', name: 'Daniel', language: 'en-GB'},
  ]);

  expect(await speaker.listVoices()).toEqual([
    {id: 'com.apple.Daniel', name: 'Daniel', language: 'en-GB'},
  ]);
});
