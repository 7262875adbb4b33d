import { Mutex } from 'async-mutex';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechOutput } from '@/services/speech/SpeechOutput';

const LANGUAGE = 'en-US';

/** No caller can repair a failed audio call, and the next step may still produce sound. */
function ignoreError(): void {}

export function createSpeechOutput(): SpeechOutput {
  // Keeps the calls in order: an utterance must not start before an earlier `stop` has finished.
  const mutex = new Mutex();
  let latestUtteranceId = 0;
  // On Android, setting the audio mode ducks nothing and moves a call to the loudspeaker.
  const hasAudioSession = Platform.OS === 'ios';

  // Android starts its speech engine on first use, which would delay the first callout.
  Speech.getAvailableVoicesAsync().catch(ignoreError);

  async function activateAudio(): Promise<void> {
    if (!hasAudioSession) return;
    // Without the playback category, the iOS silent switch mutes speech.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    await setIsAudioActiveAsync(true);
  }

  /** Restores the volume of other apps, unless another utterance follows. */
  async function releaseAudio(utteranceId: number): Promise<void> {
    if (hasAudioSession && utteranceId === latestUtteranceId) await setIsAudioActiveAsync(false);
  }

  async function startUtterance(text: string, isUrgent: boolean, id: number): Promise<void> {
    if (isUrgent) await Speech.stop().catch(ignoreError);
    await activateAudio().catch(ignoreError);
    const onFinished = (): void => {
      mutex.runExclusive(() => releaseAudio(id)).catch(ignoreError);
    };
    Speech.speak(text, {
      language: LANGUAGE,
      onDone: onFinished,
      onStopped: onFinished,
      onError: onFinished,
    });
  }

  return {
    speak(text, { isUrgent = false } = {}) {
      const id = ++latestUtteranceId;
      mutex.runExclusive(() => startUtterance(text, isUrgent, id)).catch(ignoreError);
    },
  };
}
