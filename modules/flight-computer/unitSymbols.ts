import type { ConversionUnit } from '@/aviation/flight-computer/conversions';
import { UNIT_SYMBOLS } from '@/services/formatting/quantity';

export const CONVERSION_UNIT_SYMBOLS: Record<ConversionUnit, string> = {
  ...UNIT_SYMBOLS,
  lb: 'lb',
};
