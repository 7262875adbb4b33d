import { formatChartLimit, formatLimit } from '@/modules/map/airspace/formatAirspace';
import { createFormatter } from '@/services/formatting/Formatter';
import { createLimit } from '@/test/support/createAirspace';
import type { AirspaceLimit } from '@/types/airspace';
import type { Units } from '@/types/units';

const formatter = createFormatter({
  locale: 'en-GB',
  units: { altitude: 'ft' } as Units,
  durationSymbols: { hour: 'h', minute: 'min' },
});

test.each<[AirspaceLimit | null, string, string]>([
  [createLimit(0, 'AGL'), 'GND', 'GND'],
  [createLimit(3500), '3500', '3,500 ft MSL'],
  [createLimit(1000, 'AGL'), '1000 AGL', '1,000 ft AGL'],
  [createLimit(6500, 'FL'), 'FL65', 'FL65'],
  [createLimit(999999), 'UNL', 'UNL'],
  [{ valueFt: 984, reference: 'AGL', publishedUnit: 'm' }, '300m AGL', '300 m (984 ft) AGL'],
  [null, '?', '—'],
])('%j reads %s on the map and %s in text', (limit, chartText, text) => {
  expect(formatChartLimit(limit)).toBe(chartText);
  expect(formatLimit(limit, formatter).replace(/\s/g, ' ')).toBe(text);
});
