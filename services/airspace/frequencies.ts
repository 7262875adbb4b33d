const FREQUENCY_PATTERN = /\b1(?:1[89]|2\d|3[0-6])[.,]\d{1,3}\b/;

/** Returns the first frequency of the VHF airband in `text`. */
export function findFrequencyMhz(text: string): number | null {
  const match = FREQUENCY_PATTERN.exec(text);
  return match && Number(match[0].replace(',', '.'));
}

/** Removes a frequency that stands as a word of its own, so the designator R124.1 keeps its number. */
export function removeFrequency(text: string): string {
  return text.replace(FREQUENCY_PATTERN, '');
}
