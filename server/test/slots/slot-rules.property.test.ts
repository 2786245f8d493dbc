import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildCalendar, type BusyRanges } from '../../src/slots/calendar.js';
import { findSlots } from '../../src/slots/slot-rules.js';
import { MINUTE_MS } from '../../src/time/durations.js';
import type { TimeRange } from '../../src/time/time-ranges.js';
import { addDays, toPeriod } from '../../src/time/wall-clock.js';
import { findReferenceSlots, type ReferenceInput } from './reference-slots.js';

const SEED = 20_270_314;
const RUN_COUNT = 300;

const ZONE_DATES = [
  ['America/New_York', '2027-03-14', 'skips an hour'],
  ['America/New_York', '2027-11-07', 'repeats an hour'],
  ['Europe/Berlin', '2027-10-31', 'repeats an hour'],
  ['America/Santiago', '2027-09-05', 'skips midnight'],
  ['America/Santiago', '2027-04-04', 'repeats the hour before midnight'],
  ['America/Havana', '2027-11-07', 'repeats midnight'],
  ['Australia/Lord_Howe', '2027-10-03', 'skips half an hour'],
  ['Pacific/Chatham', '2027-04-04', 'repeats an hour from 02:45'],
  ['Asia/Kathmandu', '2027-06-06', 'is 5:45 ahead'],
  ['Pacific/Kiritimati', '2027-06-06', 'is 14 hours ahead'],
  ['Pacific/Pago_Pago', '2027-06-06', 'is 11 hours behind'],
];

// Every date above is a Sunday, and daylight saving changes happen at night.
const weekday = fc.constantFrom(5, 6, 0, 1);
const timeOfDay = fc
  .tuple(fc.oneof(fc.nat(4), fc.nat(23)), fc.constantFrom('00', '15', '30', '45'))
  .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`);
const hours = fc.array(fc.record({ weekday, open: timeOfDay, close: timeOfDay }), { maxLength: 8 });

function createInputArbitrary(timeZone: string, sunday: string): fc.Arbitrary<ReferenceInput> {
  const range = fc
    .tuple(fc.integer({ min: -2000, max: 3500 }), fc.integer({ min: 1, max: 240 }))
    .map(([startMinute, minutes]): TimeRange => {
      const startMs = Date.parse(sunday) + startMinute * MINUTE_MS;
      return [startMs, startMs + minutes * MINUTE_MS];
    });
  const member = fc.record({
    id: fc.uuid(),
    hours: fc.option(hours, { freq: 2 }),
    bookings: fc.array(range, { maxLength: 10 }),
    timeOff: fc.array(range, { maxLength: 3 }),
  });
  return fc.record({
    timeZone: fc.constant(timeZone),
    date: fc.constantFrom(addDays(sunday, -1), sunday, addDays(sunday, 1)),
    hours,
    closures: fc.array(range, { maxLength: 2 }),
    members: fc.uniqueArray(member, { minLength: 1, maxLength: 3, selector: ({ id }) => id }),
    durationMs: fc
      .oneof(fc.constantFrom(15, 30, 60), fc.integer({ min: 1, max: 300 }))
      .map((minutes) => minutes * MINUTE_MS),
  });
}

function findActualSlots(input: ReferenceInput) {
  const { timeZone, date, closures, members, durationMs } = input;
  const busyRanges: BusyRanges[] = [
    { kind: 'time_off', staffId: null, ranges: closures },
    ...members.flatMap(({ id, bookings, timeOff }): BusyRanges[] => [
      { kind: 'booking', staffId: id, ranges: bookings },
      { kind: 'time_off', staffId: id, ranges: timeOff },
    ]),
  ];
  const day = toPeriod({ startDate: date, endDate: date }, timeZone);
  const calendar = buildCalendar({
    business: input,
    members,
    busyRanges,
    period: [day[0], day[1] + durationMs],
  });
  return findSlots(calendar.members, durationMs, day);
}

it.each(ZONE_DATES)(
  'equals the brute-force reference in %s around %s, which %s',
  (timeZone, sunday) => {
    let nonEmptyCount = 0;

    fc.assert(
      fc.property(createInputArbitrary(timeZone, sunday), (input) => {
        const expectedSlots = findReferenceSlots(input);
        if (expectedSlots.length > 0) nonEmptyCount += 1;
        expect(findActualSlots(input)).toEqual(expectedSlots);
      }),
      { seed: SEED, numRuns: RUN_COUNT },
    );

    expect(nonEmptyCount).toBeGreaterThan(RUN_COUNT / 3);
  },
);
