import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';

import { calendarDay } from '../src/utils/dates';
import { sameReadingIn, showSeries, zoneNote } from '../src/utils/sessionTimes';
import { sampleSession } from './support/sessions';

const zone = fc.constantFrom(
  'UTC',
  'Europe/London',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati'
);
const quarterHour = fc
  .integer({ min: 0, max: 365 * 96 })
  .map((quarters) => Date.UTC(2027, 0, 1, 0, quarters * 15));
const reading = (moment, timeZone) =>
  new TZDate(+moment, timeZone).toISOString().slice(0, 16);

test('any time that a zone’s clocks show can be entered in that zone', () => {
  fc.assert(
    fc.property(quarterHour, zone, (moment, to) => {
      const entered = reading(moment, to);
      expect(reading(sameReadingIn(`${entered}Z`, 'UTC', to), to)).toBe(
        entered
      );
    }),
    { seed: 1, numRuns: 300 }
  );
});

test('an entered time holds across a daylight saving change between two zones', () => {
  expect(
    sameReadingIn('2027-03-14T07:00Z', 'Europe/London', 'America/Los_Angeles')
  ).toEqual(new Date('2027-03-14T14:00Z'));
});

test('the place is named exactly where the phone’s clock reads otherwise', () => {
  const phoneZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  fc.assert(
    fc.property(quarterHour, zone, (moment, timeZone) => {
      const note = zoneNote(moment, { timeZone, placeName: 'There' });
      expect(!!note?.startsWith('There time')).toBe(
        reading(moment, timeZone) !== reading(moment, phoneZone)
      );
    }),
    { seed: 1 }
  );
});

test.each([
  ['2027-02-01T09:00Z', /, 8 weeks$/],
  ['2027-02-03T09:00Z', /, 7 weeks$/],
  ['2027-02-10T09:00Z', /, 6 weeks$/],
  ['2027-02-17T09:00Z', /^Weekly, 3 of 8$/],
])(
  'on %s, week 3 of a proposed series counts the weeks that an answer covers',
  (now, words) => {
    const third = sampleSession({
      startAt: '2027-02-16T07:00:00.000Z',
      series: { week: 3, weeks: 8 },
    });
    expect(showSeries(third, new Date(now))).toMatch(words);
  }
);

test.each([
  'America/Ciudad_Juarez',
  'America/Nuuk',
  'Asia/Kolkata',
  'Europe/Kyiv',
])(
  '%s, which an older phone doesn’t know, goes by a name with the same clocks',
  (timeZone) => {
    const formats = jest.spyOn(Intl, 'DateTimeFormat');
    calendarDay(0, timeZone);
    expect(formats.mock.lastCall[1].timeZone).not.toBe(timeZone);
    formats.mockRestore();

    fc.assert(
      fc.property(quarterHour, (moment) => {
        expect(reading(sameReadingIn(moment, timeZone, 'UTC'), 'UTC')).toBe(
          reading(moment, timeZone)
        );
      }),
      { seed: 1 }
    );
  }
);
