import fc from 'fast-check';

import { runWithoutPause } from '@/aviation/steps';
import { readText } from '@/services/files/readText';
import { splitLines } from '@/services/files/splitLines';
import { createPickedFile } from '@/test/fakes/createFakeFileStore';
import { assertProperty } from '@/test/support/assertProperty';

/** Three bytes each, so that chunks end within a character. */
const LONG_TEXT = '空'.repeat(100_000);

test('a character that spans two chunks is decoded whole', async () => {
  expect(await readText(createPickedFile({ name: 'a', text: LONG_TEXT }))).toBe(LONG_TEXT);
});

test('a byte order mark is removed', async () => {
  expect(await readText(createPickedFile({ name: 'a', text: '\uFEFFAC D' }))).toBe('AC D');
});

test('an empty file has no text', async () => {
  expect(await readText(createPickedFile({ name: 'a', text: '' }))).toBe('');
});

test('progress is reported for each chunk', async () => {
  const onProgress = jest.fn();
  await readText(createPickedFile({ name: 'a', text: LONG_TEXT }), { onProgress });
  const percents = onProgress.mock.calls.map(([fraction]) => Math.round(fraction * 100));
  expect(percents).toEqual([0, 22, 44, 66, 87, 100]);
});

test('lines end at CRLF, CR and LF', () => {
  assertProperty(
    fc.property(fc.string({ unit: fc.constantFrom('a', '\r', '\n') }), (text) => {
      expect(runWithoutPause(splitLines(text))).toEqual(text.split(/\r\n?|\n/));
    })
  );
});
