import Papa from 'papaparse';

import { runWithoutPause } from '@/aviation/steps';
import { writeLogbookCsv } from '@/services/logbook/writeLogbookCsv';
import type { Flight } from '@/types/flight';

import { createTestFlight } from '../../support/createTestFlight';

function writeAndParse(overrides: Partial<Flight>) {
  const record = createTestFlight();
  const flight = {
    ...record,
    departedAt: record.blockOff!,
    isCounted: true,
    pointCount: 0,
    thumbnail: null,
    ...overrides,
  };
  return Papa.parse<Record<string, string>>(runWithoutPause(writeLogbookCsv([flight])), {
    header: true,
  }).data;
}

test('writes a flight in the columns that MyFlightbook reads', () => {
  const fuel = { amount: 37.5, unit: 'L', type: '100LL' } as const;

  expect(
    writeAndParse({
      registration: 'D-EFLP',
      aircraftType: 'C172',
      role: 'pic',
      fuel,
      notes: 'Gusty, "bumpy"\nfinal',
    })
  ).toEqual([
    {
      Date: '2027-01-09',
      'Tail Number': 'D-EFLP',
      Model: 'C172',
      From: 'EDST',
      To: 'EDDS',
      'Total Flight Time': '1.10',
      Landings: '1',
      'FS Day Landings': '1',
      'FS Night Landings': '0',
      Night: '0.00',
      PIC: '1.10',
      'Dual Received': '',
      'Block Out Time': '2027-01-09 13:52Z',
      'Flight Start': '2027-01-09 14:01Z',
      'Flight End': '2027-01-09 14:53Z',
      'Block In Time': '2027-01-09 14:58Z',
      'Fuel Consumed': '37.5',
      'Fuel Unit': 'L',
      'Fuel Type': '100LL',
      Comments: 'Gusty, "bumpy"\nfinal',
    },
  ]);
});

test('writes the time of a dual flight as dual received', () => {
  expect(writeAndParse({ role: 'dual' })).toMatchObject([{ PIC: '', 'Dual Received': '1.10' }]);
});

test('writes night time for a flight with a night full stop', () => {
  expect(
    writeAndParse({ landings: 3, nightLandings: 3, nightFullStops: 1, nightMin: 0 })
  ).toMatchObject([
    { Landings: '3', 'FS Day Landings': '0', 'FS Night Landings': '1', Night: '0.02' },
  ]);
});

test.each(['=1+1', '=1+1\nsecond line', '+1', '-1', '@SUM(A1)'])(
  'keeps the note %j as text',
  (notes) => {
    expect(writeAndParse({ notes })).toMatchObject([{ Comments: `'${notes}` }]);
  }
);

test('leaves out a duplicate recording', () => {
  expect(writeAndParse({ isCounted: false })).toEqual([]);
});

test('leaves out a ground recording', () => {
  expect(writeAndParse({ blockMin: null, flightMin: null })).toEqual([]);
});
