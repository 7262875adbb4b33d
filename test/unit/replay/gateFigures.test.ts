import type { GateReading } from '@/aviation/debrief/gates';
import { FEET_PER_NM } from '@/aviation/units';
import { formatGateFigure, type GateFigure } from '@/modules/replay/debrief/gateFigures';
import { createFormatter } from '@/services/formatting/Formatter';
import type { Units } from '@/types/units';

function formatFigure(figure: GateFigure, reading: Partial<GateReading>, altitude = 'ft') {
  const formatter = createFormatter({
    locale: 'en',
    units: { altitude } as Units,
    durationSymbols: { hour: 'h', minute: 'min' },
  });
  return formatGateFigure(figure, reading as GateReading, formatter).text.replace(/\s/g, ' ');
}

test.each([
  [23, '+25 ft'],
  [-23, '−25 ft'],
  [1, '0 ft'],
  [null, '—'],
])('a path error of %p ft reads %s', (pathErrorFt, expectedText) => {
  expect(formatFigure('pathError', { pathErrorFt })).toBe(expectedText);
});

test('a path error in metres is shown to the metre', () => {
  expect(formatFigure('pathError', { pathErrorFt: 7 }, 'm')).toBe('+2 m');
});

test.each([
  [-40, '40 ft L'],
  [40, '40 ft R'],
  [-1, '0 ft'],
])('an offset of %i ft reads %s', (offsetFt, expectedText) => {
  expect(formatFigure('offset', { crossTrackNm: offsetFt / FEET_PER_NM })).toBe(expectedText);
});
