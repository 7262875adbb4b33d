import { useFormatter } from '@/providers/FormatterContext';

import { createFieldCodec, type FieldCodec, type FieldReading } from './fieldCodec';
import { type FieldName, FIELDS } from './fields';
import { useFlightComputer } from './flightComputerStore';

export type Fields = {
  getCodec(name: FieldName): FieldCodec;
  readField(name: FieldName): FieldReading;
  /** In the base unit; `null` for an empty or invalid field. */
  getValue(name: FieldName): number | null;
  setText(name: FieldName, text: string): void;
};

export function useFields(): Fields {
  const { units, locale } = useFormatter();
  const entries = useFlightComputer((state) => state.entries);
  const fuelType = useFlightComputer((state) => state.fuelType);
  const setEntry = useFlightComputer((state) => state.setEntry);
  const getCodec: Fields['getCodec'] = (name) =>
    createFieldCodec(FIELDS[name], { units, locale, fuelType });
  const readField: Fields['readField'] = (name) => getCodec(name).readEntry(entries[name]);
  return {
    getCodec,
    readField,
    getValue: (name) => readField(name).value,
    setText: (name, text) => setEntry(name, { text, unit: getCodec(name).unit, locale }),
  };
}
