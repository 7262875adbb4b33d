import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type {
  ConversionUnit,
  Dimension,
  KnownFuelType,
} from '@/aviation/flight-computer/conversions';
import { createStoreContext } from '@/providers/createStoreContext';
import type { Preferences } from '@/services/database/Preferences';

import type { FieldName } from './fields';

export const CALCULATORS = [
  'heading',
  'wind',
  'airspeed',
  'trip',
  'fuel',
  'runway',
  'conversion',
] as const;
export type CalculatorName = (typeof CALCULATORS)[number];

/** What was typed, and how to read it after the units or the language have changed. */
export type Entry = { text: string; unit: ConversionUnit | null; locale: string };

type Inputs = {
  calculator: CalculatorName;
  entries: Partial<Record<FieldName, Entry>>;
  tripUnknown: 'time' | 'groundSpeed' | 'distance';
  fuelType: KnownFuelType;
  conversionDimension: Dimension;
  conversionUnit: ConversionUnit;
  conversionText: string;
};

export type FlightComputerState = Inputs & {
  setInputs(changes: Partial<Inputs>): void;
  setEntry(name: FieldName, entry: Entry): void;
};

export function createFlightComputerStore(preferences: Preferences): StoreApi<FlightComputerState> {
  return createStore<FlightComputerState>()(
    persist(
      (set): FlightComputerState => ({
        calculator: 'heading',
        entries: { reserve: { text: '45', unit: null, locale: 'en' } },
        tripUnknown: 'time',
        fuelType: '100LL',
        conversionDimension: 'speed',
        conversionUnit: 'kt',
        conversionText: '',
        setInputs: (changes) => set(changes),
        setEntry: (name, entry) =>
          set(({ entries }) => ({ entries: { ...entries, [name]: entry } })),
      }),
      { name: 'flightComputer', storage: createJSONStorage(() => preferences) }
    )
  );
}

export const { StoreProvider: FlightComputerStoreProvider, useSelector: useFlightComputer } =
  createStoreContext<FlightComputerState>('FlightComputer');
