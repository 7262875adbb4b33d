import { createFuelTotals } from '@/services/statistics/fuelTotals';

it.each([
  ['L', 47.85],
  ['USG', 12.64],
] as const)('adds litres and US gallons in %s', (unit, expectedAmount) => {
  const totals = createFuelTotals(
    [
      { type: '100LL', amount: 10, unit: 'L' },
      { type: '100LL', amount: 10, unit: 'USG' },
    ],
    unit
  );
  expect(totals).toEqual([
    { type: '100LL', amounts: [{ amount: expect.closeTo(expectedAmount), unit }] },
  ]);
});

it('never converts between volume and mass', () => {
  const [{ amounts }] = createFuelTotals(
    [
      { type: 'Jet A-1', amount: 45, unit: 'L' },
      { type: 'Jet A-1', amount: 80, unit: 'kg' },
    ],
    'kg'
  );
  expect(amounts).toEqual([
    { amount: 45, unit: 'L' },
    { amount: 80, unit: 'kg' },
  ]);
});
