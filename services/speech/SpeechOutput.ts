export type SpeechOutput = {
  /** Speaks English `text`. An urgent utterance interrupts the current one and the queue. */
  speak(text: string, options?: { isUrgent?: boolean }): void;
};
