import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeechOutput } from '@/adapters/speech/createSpeechOutput';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  setIsAudioActiveAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(async () => []),
  speak: jest.fn(),
  stop: jest.fn(async () => undefined),
}));

const speak = jest.mocked(Speech.speak);
const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));
const getSpokenTexts = () => speak.mock.calls.map(([text]) => text);

async function finishUtterance(index: number) {
  speak.mock.calls[index][1]!.onDone!();
  await flushPromises();
}

beforeEach(() => jest.clearAllMocks());

test('the speech engine starts before the first callout', () => {
  createSpeechOutput();

  expect(Speech.getAvailableVoicesAsync).toHaveBeenCalledTimes(1);
});

test('a callout is spoken in English', async () => {
  createSpeechOutput().speak('500');
  await flushPromises();

  expect(speak).toHaveBeenCalledWith('500', expect.objectContaining({ language: 'en-US' }));
});

test('the silent switch is overridden before speech starts', async () => {
  createSpeechOutput().speak('500');
  await flushPromises();

  const setMode = jest.mocked(setAudioModeAsync);
  expect(setMode).toHaveBeenCalledWith({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  expect(setMode.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]);
});

test('on Android the audio mode is left alone', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  createSpeechOutput().speak('500');
  await flushPromises();
  platform.restore();

  expect(getSpokenTexts()).toEqual(['500']);
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

test('an ordinary callout interrupts nothing', async () => {
  createSpeechOutput().speak('500');
  await flushPromises();

  expect(Speech.stop).not.toHaveBeenCalled();
});

test('an urgent callout starts once the queue is cleared, and before any later one', async () => {
  let finishStop = () => {};
  jest.mocked(Speech.stop).mockReturnValueOnce(new Promise((resolve) => (finishStop = resolve)));
  const output = createSpeechOutput();
  output.speak('glideslope', { isUrgent: true });
  output.speak('500');
  await flushPromises();
  expect(getSpokenTexts()).toEqual([]);

  finishStop();
  await flushPromises();

  expect(getSpokenTexts()).toEqual(['glideslope', '500']);
});

test('other audio returns to full volume only after the last callout', async () => {
  const output = createSpeechOutput();
  output.speak('glideslope');
  output.speak('500');
  await flushPromises();

  await finishUtterance(0);
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(true);

  await finishUtterance(1);
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});

test('a callout is still spoken when the audio session is refused', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('session busy'));

  createSpeechOutput().speak('minimums', { isUrgent: true });
  await flushPromises();

  expect(getSpokenTexts()).toEqual(['minimums']);
});
