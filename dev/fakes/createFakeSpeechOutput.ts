import type { SpeechOutput } from '@/services/speech/SpeechOutput';

export type FakeSpeechOutput = SpeechOutput & { spokenTexts: string[] };

export function createFakeSpeechOutput(): FakeSpeechOutput {
  const spokenTexts: string[] = [];
  return { spokenTexts, speak: (text) => void spokenTexts.push(text) };
}
