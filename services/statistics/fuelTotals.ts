import { LITERS_PER_US_GALLON } from '@/aviation/units';
import { FUEL_TYPES, type FuelEntry, type FuelType } from '@/types/flight';
import type { FuelUnit } from '@/types/units';

/** A volume, a mass or both. They stay apart, because the density of the fuel is not known. */
export type FuelTotal = { type: FuelType; amounts: Omit<FuelEntry, 'type'>[] };

function sumAmounts(entries: FuelEntry[], unit: FuelUnit): number {
  return entries.reduce((sum, entry) => (entry.unit === unit ? sum + entry.amount : sum), 0);
}

/** Volumes are in US gallons if that is `preferredUnit`, and otherwise in litres. */
export function createFuelTotals(entries: FuelEntry[], preferredUnit: FuelUnit): FuelTotal[] {
  return FUEL_TYPES.map((type): FuelTotal => {
    const entriesOfType = entries.filter((entry) => entry.type === type);
    const liters =
      sumAmounts(entriesOfType, 'L') + sumAmounts(entriesOfType, 'USG') * LITERS_PER_US_GALLON;
    const amounts: FuelTotal['amounts'] = [
      preferredUnit === 'USG'
        ? { amount: liters / LITERS_PER_US_GALLON, unit: 'USG' }
        : { amount: liters, unit: 'L' },
      { amount: sumAmounts(entriesOfType, 'kg'), unit: 'kg' },
    ];
    return { type, amounts: amounts.filter(({ amount }) => amount > 0) };
  }).filter(({ amounts }) => amounts.length > 0);
}
