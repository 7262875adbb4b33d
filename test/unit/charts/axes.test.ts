import fc from 'fast-check';

import { createDurationAxis, createValueAxis } from '@/components/charts/axes';
import { createPlot, selectVisibleTicks } from '@/components/charts/plot';
import type { Formatter } from '@/services/formatting/Formatter';
import { assertProperty } from '@/test/support/assertProperty';

function getTickValues(values: number[]) {
  return createValueAxis({ values, formatTick: String }).ticks.map(({ value }) => value);
}

test('a value axis has round ticks', () => {
  expect(getTickValues([0, 118])).toEqual([0, 40, 80, 120]);
});

test('a value axis without values counts from zero', () => {
  expect(getTickValues([])).toEqual([0, 1, 2, 3]);
});

test('a value axis ignores NaN', () => {
  expect(getTickValues([0, NaN, 118])).toEqual([0, 40, 80, 120]);
});

test.each([
  [40, [0, 15, 30, 45]],
  [500, [0, 180, 360, 540]],
])('a duration axis for %i minutes has ticks at %j minutes', (maxDurationMin, expectedValues) => {
  const formatter = { formatHoursMinutes: String, formatNumber: String } as unknown as Formatter;
  const { ticks } = createDurationAxis(maxDurationMin, formatter);
  expect(ticks.map(({ value }) => value)).toEqual(expectedValues);
});

test('a value axis contains all its values', () => {
  assertProperty(
    fc.property(fc.array(fc.integer({ min: -2000, max: 60_000 }), { minLength: 1 }), (values) => {
      const [min, max] = createValueAxis({ values, formatTick: String }).domain;
      expect(values.filter((value) => value < min || value > max)).toEqual([]);
    })
  );
});

test('labels that would overlap are left out at even intervals, and the last is kept', () => {
  const ticks = Array.from({ length: 12 }, (_, value) => ({ value, label: 'Sept' }));
  const xAxis = { domain: [-0.5, 11.5] as [number, number], ticks };
  const yAxis = createValueAxis({ values: [0, 30], formatTick: String });
  const plot = createPlot({ xAxis, yAxis }, { width: 280, height: 100 });
  const visibleValues = selectVisibleTicks(xAxis, plot, 280).map(({ value }) => value);
  expect(visibleValues).toEqual([1, 3, 5, 7, 9, 11]);
});
