import { ALL_SLOTS } from '@repfellow/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  instantOf,
  isoWeekAround,
  readingOf,
  slotAt,
} from '../../src/features/sessions/wallClock';

const zone = fc.constantFrom(
  'Europe/London',
  'America/Santiago',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago'
);
const moment = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2030-01-01'),
  noInvalidDate: true,
});

test.each([
  ['America/New_York', '2027-03-14T02:30', '2027-03-14T03:30-04:00'],
  ['America/New_York', '2027-03-14T03:00', '2027-03-14T03:00-04:00'],
  ['America/New_York', '2027-11-07T01:30', '2027-11-07T01:30-04:00'],
  ['America/New_York', '2027-11-07T02:00', '2027-11-07T02:00-05:00'],
  ['Australia/Lord_Howe', '2027-10-03T02:15', '2027-10-03T02:45+11:00'],
  ['Australia/Lord_Howe', '2027-04-04T01:45', '2027-04-04T01:45+11:00'],
  ['America/Santiago', '2027-09-05T00:00', '2027-09-05T01:00-03:00'],
])('in %s, the clock time %s is %s', (timeZone, reading, instant) => {
  expect(instantOf(Date.parse(`${reading}Z`), timeZone)).toEqual(
    new Date(instant)
  );
});

test('a reading is what Intl shows, and leads back to the first instant that shows it', () => {
  fc.assert(
    fc.property(moment, zone, (instant, timeZone) => {
      const shown = (date: Date, timeZone: string) =>
        date.toLocaleString('sv', { timeZone });
      const reading = readingOf(instant, timeZone);
      const back = instantOf(reading, timeZone);

      expect(shown(new Date(reading), 'UTC')).toBe(shown(instant, timeZone));
      expect(shown(back, timeZone)).toBe(shown(instant, timeZone));
      expect(+back).toBeLessThanOrEqual(+instant);
    })
  );
});

test('ISO weeks start on Monday at midnight and leave no gap', () => {
  fc.assert(
    fc.property(moment, zone, (instant, timeZone) => {
      const { from, until, monday } = isoWeekAround(instant, timeZone);
      expect(from <= instant && instant < until).toBe(true);
      expect(from.toLocaleString('sv', { timeZone })).toBe(
        `${monday} 00:00:00`
      );
      expect(new Date(monday).getUTCDay()).toBe(1);
      expect(isoWeekAround(until, timeZone).from).toEqual(until);
    })
  );
});

test.each([
  ['03:59', 6, 'evening'],
  ['04:00', 0, 'morning'],
  ['10:59', 0, 'morning'],
  ['11:00', 0, 'midday'],
  ['16:59', 0, 'midday'],
  ['17:00', 0, 'evening'],
])('Monday %s is in the slot of weekday %i, %s', (time, weekday, part) => {
  const { slot } = slotAt(
    new Date(`2027-02-01T${time}-05:00`),
    'America/New_York'
  );
  expect(ALL_SLOTS[slot]).toEqual({ weekday, part });
});
