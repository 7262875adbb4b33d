import fc from 'fast-check';

import { runWithoutPause } from '@/aviation/steps';
import { parseLargeJson } from '@/services/files/parseLargeJson';
import { runSteps } from '@/services/longTask';
import { assertProperty } from '@/test/support/assertProperty';

/** Longer than one piece, so that the array is cut after it. */
const LONG_ITEM = 'x'.repeat(70_000);
const LONG_TEXT = JSON.stringify({ rows: [LONG_ITEM, [1, 2], LONG_ITEM, { a: [3] }], id: 'a' });

const parse = (text: string) => runWithoutPause(parseLargeJson(text, 'rows'));

test('any document gives the result of JSON.parse', () => {
  const item = fc.oneof(fc.jsonValue(), fc.constantFrom(LONG_ITEM, '],[', '\\', '"rows":['));
  const document = fc.record({ before: fc.jsonValue(), rows: fc.array(item), after: item });
  assertProperty(
    fc.property(document, fc.constantFrom(0, 2), (value, indent) => {
      const text = JSON.stringify(value, null, indent);
      expect(parse(text)).toEqual(JSON.parse(text));
    })
  );
});

test.each([
  ['a nested array of the same name', '{"inner":{"rows":[[1]]},"rows":[[2]]}'],
  ['the name as a value', '{"name":"rows","list":[[1]],"rows":[[2]]}'],
  ['a root array', '["rows",[[1]]]'],
  ['no such array', '{"rows":null}'],
])('a document with %s gives the result of JSON.parse', (_, text) => {
  expect(parse(text)).toEqual(JSON.parse(text));
});

test.each([
  ['cut short within the array', LONG_TEXT.slice(0, 100_000)],
  ['cut short after the array', LONG_TEXT.slice(0, -1)],
  ['invalid within an item', LONG_TEXT.replace('[1,2]', '[1,,2]')],
  ['invalid with a comma after the last item', `{"rows":["${LONG_ITEM}",]}`],
  ['closed by the wrong bracket', '{"rows":[[1]}}'],
])('a document that is %s is refused', (_, text) => {
  expect(() => parse(text)).toThrow();
});

test('a long array is parsed in pieces', async () => {
  const jsonParse = jest.spyOn(JSON, 'parse');
  await runSteps(parseLargeJson(LONG_TEXT, 'rows'));
  const lengths = jsonParse.mock.calls.map(([text]) => text.length);
  jsonParse.mockRestore();
  expect(Math.max(...lengths)).toBeLessThan(LONG_TEXT.length * 0.6);
});
