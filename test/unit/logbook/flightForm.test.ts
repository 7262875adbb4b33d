import { applyFormValues } from '@/modules/logbook/edit/applyFormValues';
import {
  createFlightFormSchema,
  createFormValues,
  type FlightFormValues,
} from '@/modules/logbook/edit/flightForm';
import { parseClockTime } from '@/modules/logbook/edit/typedTimes';
import { openBundledRepository } from '@/scripts/sqlite/openBundledRepository';
import { createI18n } from '@/services/localization/createI18n';
import { createManualRecord } from '@/services/logbook/createFlightRecord';
import type { FlightRecord } from '@/types/flight';

import { createTestFlight } from '../../support/createTestFlight';
import { TEST_TIME } from '../../support/openTestStorage';

const aviation = openBundledRepository();
const RECORDED = createTestFlight();
const MANUAL = createManualRecord('manual', TEST_TIME);
const JANUARY_9 = Date.parse('2027-01-09');

function editFlight(flight: FlightRecord, changes: Partial<FlightFormValues>) {
  return applyFormValues(flight, { ...createFormValues(flight), ...changes }, aviation);
}

function getErrors(flight: FlightRecord, changes: Partial<FlightFormValues>) {
  const schema = createFlightFormSchema(flight, { now: () => TEST_TIME }, createI18n('en').t);
  const issues = schema.safeParse({ ...createFormValues(flight), ...changes }).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

test.each([
  ['1352', 832],
  ['13:52', 832],
  ['13.52', 832],
  ['１３：５２', 832],
  ['952', 592],
  ['0000', 0],
  ['2400', null],
  ['1360', null],
  ['13', null],
  ['', null],
])('parseClockTime reads %j as %s minutes', (text, expectedMinutes) => {
  expect(parseClockTime(text)).toBe(expectedMinutes);
});

describe('times', () => {
  test('saving an untouched form changes nothing, not even seconds', async () => {
    const flight = createTestFlight({ blockOff: Date.parse('2027-01-09T23:30:41Z'), nightMin: 7 });

    expect(await editFlight(flight, {})).toEqual(flight);
  });

  test('a time after midnight falls on the next day', async () => {
    const edited = await editFlight(RECORDED, {
      blockOff: '2310',
      takeoffAt: '2321',
      landingAt: '0014',
      blockOn: '0020',
    });

    expect(edited).toMatchObject({
      landingAt: Date.parse('2027-01-10T00:14Z'),
      blockMin: 70,
      flightMin: 53,
      taxiMin: 17,
    });
  });

  test.each([
    ['2027-01-09T23:55Z', '0001', Date.parse('2027-01-10T00:01Z')],
    ['2027-01-10T00:03Z', '2358', Date.parse('2027-01-09T23:58Z')],
    ['2027-01-09T23:55Z', '', null],
  ])(
    'changing block off from %s to %j keeps the day of the takeoff',
    async (time, text, blockOff) => {
      const flight = createTestFlight({ blockOff: Date.parse(time) });

      expect(await editFlight(flight, { blockOff: text })).toMatchObject({
        blockOff,
        takeoffAt: flight.takeoffAt,
      });
    }
  );

  test('picking another date moves every time', async () => {
    expect(await editFlight(RECORDED, { date: Date.parse('2027-01-02') })).toMatchObject({
      blockOff: Date.parse('2027-01-02T13:52Z'),
      blockOn: Date.parse('2027-01-02T14:58Z'),
    });
  });

  test('a corrected landing time keeps the minutes spent on the ground between circuits', async () => {
    const edited = await editFlight({ ...RECORDED, flightMin: 45 }, { landingAt: '1455' });

    expect(edited.flightMin).toBe(47);
  });

  test('a recording that starts in the air keeps its flight time', async () => {
    const edited = await editFlight(
      { ...RECORDED, blockOff: null, takeoffAt: null },
      { notes: 'x' }
    );

    expect(edited.flightMin).toBe(52);
  });

  test.each([
    ['a corrected landing time', { landingAt: '1443' }, 42],
    ['another date', { date: Date.parse('2027-01-02') }, 52],
  ])(
    'the flight time of a recording that starts in the air allows for %s',
    async (_, changes, expectedMin) => {
      const edited = await editFlight({ ...RECORDED, takeoffAt: null }, changes);

      expect(edited.flightMin).toBe(expectedMin);
    }
  );

  describe('a recording that ends in the air 30 minutes after a touch-and-go', () => {
    const flight = { ...RECORDED, landingAt: Date.parse('2027-01-09T14:23Z') };

    test('does not count those minutes twice when the real landing is entered', async () => {
      const edited = await editFlight(flight, { landingAt: '1501', blockOn: '1505' });

      expect(edited.flightMin).toBe(60);
    });

    test('keeps those minutes when the takeoff is corrected', async () => {
      expect((await editFlight(flight, { takeoffAt: '1400' })).flightMin).toBe(53);
    });
  });

  test('clearing the block times clears block and taxi time', async () => {
    expect(await editFlight(RECORDED, { blockOff: '', blockOn: '' })).toMatchObject({
      blockMin: null,
      taxiMin: null,
      flightMin: 52,
    });
  });
});

describe('night', () => {
  // Civil twilight ends at about 16:22 UTC at Stuttgart on 9 January.
  const duskCircuits = {
    date: JANUARY_9,
    fromIdent: 'edds',
    toIdent: 'edds',
    takeoffAt: '1550',
    landingAt: '1650',
    takeoffs: '3',
    landings: '3',
  };

  test('is computed for a flight added by hand', async () => {
    const edited = await editFlight(MANUAL, duskCircuits);

    expect(edited).toMatchObject({ nightTakeoffs: 1, nightLandings: 2, nightFullStops: 1 });
    expect(Math.abs(edited.nightMin! - 28)).toBeLessThanOrEqual(2);
  });

  test('is unknown when neither airfield is in the database', async () => {
    const edited = await editFlight(MANUAL, { ...duskCircuits, fromIdent: 'MY FARM', toIdent: '' });

    expect(edited.nightMin).toBeNull();
  });

  test('is computed again when a recorded flight is moved into the night', async () => {
    const edited = await editFlight(RECORDED, {
      blockOff: '2000',
      takeoffAt: '2010',
      landingAt: '2050',
      blockOn: '2100',
    });

    expect(edited).toMatchObject({ nightMin: 60, nightLandings: 1 });
  });

  test('keeps the recorded counts when only a block time changes', async () => {
    const edited = await editFlight({ ...RECORDED, nightLandings: 1 }, { blockOn: '1500' });

    expect(edited.nightLandings).toBe(1);
  });

  test('keeps the recorded night time when only a count changes', async () => {
    const edited = await editFlight({ ...RECORDED, nightMin: 7 }, { landings: '2' });

    expect(edited.nightMin).toBe(7);
  });

  test('is computed again when the pilot withdraws a correction', async () => {
    const corrected = { ...RECORDED, isNightCorrected: true, nightMin: 20, nightLandings: 1 };

    expect(await editFlight(corrected, { isNightCorrected: false })).toMatchObject({
      nightMin: 0,
      nightLandings: 0,
    });
  });

  test('keeps the correction of the pilot through a later change of times', async () => {
    const corrected = await editFlight(RECORDED, {
      isNightCorrected: true,
      nightTime: '0:20',
      nightLandings: '1',
    });

    expect(await editFlight(corrected, { landingAt: '1455' })).toMatchObject({
      nightMin: 20,
      nightLandings: 1,
    });
  });
});

describe('validation', () => {
  test.each([
    [{ takeoffAt: '2561' }, { takeoffAt: 'Enter a time such as 1352.' }],
    [{ takeoffAt: '1350' }, { takeoffAt: 'This is before the previous time.' }],
    [{ landings: '1.5' }, { landings: 'Enter a whole number.' }],
    [{ fullStops: '2' }, { fullStops: 'Enter 1 or less.' }],
    [{ isNightCorrected: true, nightLandings: '2' }, { nightLandings: 'Enter 1 or less.' }],
    [{ isNightCorrected: true, nightLandings: '1' }, { nightFullStops: 'Enter 1 or more.' }],
    [{ isNightCorrected: true, landings: '2', nightLandings: '1' }, {}],
    [{ isNightCorrected: true, nightTime: '1:07' }, { nightTime: 'Enter 01:06 or less.' }],
    [{ isNightCorrected: true, nightTime: 'x' }, { nightTime: 'Enter a duration such as 0:45.' }],
    [{ isNightCorrected: false, nightTime: 'x' }, {}],
    [{ takeoffAt: '' }, {}],
  ])('a recorded flight with %j has the errors %j', (changes, expectedErrors) => {
    expect(getErrors(RECORDED, changes)).toEqual(expectedErrors);
  });

  test('a flight added by hand needs takeoff and landing times', () => {
    expect(Object.keys(getErrors(MANUAL, {}))).toEqual(['takeoffAt', 'landingAt']);
  });

  test('a flight added by hand cannot land in the future', () => {
    expect(getErrors(MANUAL, { takeoffAt: '1130', landingAt: '1230' })).toEqual({
      landingAt: 'This is in the future. Times are UTC.',
    });
  });
});
