import type { SpeechOutput } from '@/services/speech/SpeechOutput';

export function createSpeechOutput(): SpeechOutput {
  return { speak: () => undefined };
}
