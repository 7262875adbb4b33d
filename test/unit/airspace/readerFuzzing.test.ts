import fc from 'fast-check';

import { DEMO_AIRSPACE_TEXT } from '@/dev/samples/demoAirspace';
import { AirspaceFileError } from '@/services/airspace/AirspaceFile';
import { readAirspaceFile } from '@/services/airspace/readAirspaceFile';
import { assertProperty } from '@/test/support/assertProperty';
import { createOpenAipFeature, createOpenAipText } from '@/test/support/createOpenAipText';

async function expectValidResultOrRefusal(text: string) {
  const result = await readAirspaceFile(text).catch((error: unknown) => error as Error);
  if (result instanceof Error) return expect(result).toBeInstanceOf(AirspaceFileError);
  for (const { rings, floor, ceiling } of result.airspaces) {
    const numbers = [...rings.flat(2), floor?.valueFt ?? 0, ceiling?.valueFt ?? 0];
    expect(numbers.every(Number.isFinite)).toBe(true);
    expect(rings[0].at(-1)).toEqual(rings[0][0]);
  }
}

function createCorruptedTexts(text: string) {
  const edit = fc.tuple(fc.nat(text.length), fc.nat(12), fc.string({ maxLength: 4 }));
  return fc
    .array(edit, { maxLength: 20 })
    .map((edits) =>
      edits.reduce(
        (result, [index, length, insertion]) =>
          result.slice(0, index) + insertion + result.slice(index + length),
        text
      )
    );
}

test.each([
  ['OpenAIR', DEMO_AIRSPACE_TEXT],
  ['openAIP', createOpenAipText()],
])('corrupted %s gives valid airspace or a typed refusal', async (_, text) => {
  await assertProperty(fc.asyncProperty(createCorruptedTexts(text), expectValidResultOrRefusal));
});

test('arbitrary JSON in a feature gives valid airspace or a typed refusal', async () => {
  await assertProperty(
    fc.asyncProperty(fc.jsonValue(), fc.jsonValue(), (upperLimit, coordinates) =>
      expectValidResultOrRefusal(
        createOpenAipText([
          createOpenAipFeature({ upperLimit }),
          createOpenAipFeature({}, { type: 'Polygon', coordinates }),
          coordinates,
        ])
      )
    )
  );
});
