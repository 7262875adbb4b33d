import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import type { Formatter } from '@/services/formatting/Formatter';
import type { Quantity } from '@/services/formatting/quantity';

import type { FieldName, FieldValues } from './fields';
import type { FlightComputerState } from './flightComputerStore';
import type { Fields } from './useFields';

export type CalculatorContext = {
  t: TFunction;
  formatter: Formatter;
  fields: Fields;
  state: FlightComputerState;
};

export type Result = { label: string; quantity: Quantity };

export type FillSource = {
  kind: 'leg' | 'metar' | 'result';
  label: string;
  getValues(): FieldValues;
};

/** What one calculator shows for the present inputs. */
export type Calculation = {
  /** The first is the main result. */
  results: Result[];
  /** What stays in view when the results scroll away. By default the first two. */
  keyResults?: Result[];
  problem?: string | null;
  diagram?: ReactNode;
  /** A choice above the results. */
  selector?: ReactNode;
  fieldNames: FieldName[];
  /** Another calculator's result that is an input here. */
  resultSource?: FillSource | null;
  /** Controls that follow the fields. */
  extraInputs?: ReactNode;
};
