/**
 * The 04:00 day boundary, across daylight saving time and changes of time zone.
 * @jest-environment ./test/scheduling/timeZoneEnvironment.ts
 */
import fc from 'fast-check';

import { createNewCard } from '../../src/lib/cards';
import { getDueTime } from '../../src/lib/scheduling/queue';
import {
  DAY_MS,
  getStudyDay,
  getStudyDayStart,
  getUtcOffset,
  HOUR_MS,
  MINUTE_MS,
} from '../../src/lib/scheduling/studyDay';
import { applyRatings, EASY, GOOD, MONDAY_NOON } from './fixtures';

const JANUARY_OFFSETS = {
  'Pacific/Pago_Pago': -660,
  'America/Los_Angeles': -480,
  'America/St_Johns': -210,
  'America/Santiago': -180,
  UTC: 0,
  'Europe/Madrid': 60,
  'Europe/Helsinki': 120,
  'Asia/Kathmandu': 345,
  'Asia/Shanghai': 480,
  'Australia/Lord_Howe': 660,
  'Pacific/Chatham': 825,
  'Pacific/Kiritimati': 840,
};

function parseStudyDay(date: string) {
  return Date.parse(`${date}T00:00Z`) / DAY_MS;
}

describe.each(Object.entries(JANUARY_OFFSETS))('in %s', (timeZone, utcOffset) => {
  beforeEach(() => setTimeZone(timeZone));

  test(`the offset in January is ${utcOffset} minutes`, () => {
    expect(getUtcOffset(MONDAY_NOON)).toBe(utcOffset);
  });

  test('the study day changes between 03:59:59 and 04:00', () => {
    expect(getStudyDay(Date.parse('2027-01-12T03:59:59.999'))).toBe(parseStudyDay('2027-01-11'));
    expect(getStudyDay(Date.parse('2027-01-12T04:00'))).toBe(parseStudyDay('2027-01-12'));
  });

  test('each study day of a year starts where the previous one ends', () => {
    for (let day = parseStudyDay('2027-01-01'); day < parseStudyDay('2028-01-01'); day++) {
      const start = getStudyDayStart(day);
      expect([getStudyDay(start - 1), getStudyDay(start)]).toEqual([day - 1, day]);
    }
  });

  test('any time lies within its study day', () => {
    const times = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2130-01-01') });
    fc.assert(
      fc.property(times, time => {
        expect(getStudyDayStart(getStudyDay(time))).toBeLessThanOrEqual(time);
        expect(getStudyDayStart(getStudyDay(time) + 1)).toBeGreaterThan(time);
      }),
      { seed: 1 },
    );
  });
});

describe('daylight saving time', () => {
  test.each([
    ['Europe/Madrid', '2027-03-28T03:59:59+02:00', '2027-03-27'],
    ['Europe/Madrid', '2027-03-28T04:00:00+02:00', '2027-03-28'],
    ['Europe/Madrid', '2027-10-31T03:59:59+01:00', '2027-10-30'],
    ['Europe/Madrid', '2027-10-31T04:00:00+01:00', '2027-10-31'],
    // Helsinki's clocks jump from 03:00 to 04:00, and back from 04:00 to 03:00.
    ['Europe/Helsinki', '2027-03-28T02:59:59+02:00', '2027-03-27'],
    ['Europe/Helsinki', '2027-03-28T04:00:00+03:00', '2027-03-28'],
    ['Europe/Helsinki', '2027-10-31T03:00:00+02:00', '2027-10-30'],
    ['Europe/Helsinki', '2027-10-31T04:00:00+02:00', '2027-10-31'],
  ])('in %s, %s belongs to %s', (timeZone, time, date) => {
    setTimeZone(timeZone);
    expect(getStudyDay(Date.parse(time))).toBe(parseStudyDay(date));
  });

  test.each([
    ['2027-03-27', 23],
    ['2027-10-30', 25],
  ])('the study day %s has %i hours in Madrid', (date, hourCount) => {
    const day = parseStudyDay(date);
    expect(getStudyDayStart(day + 1) - getStudyDayStart(day)).toBe(hourCount * HOUR_MS);
  });
});

describe('a change of time zone', () => {
  const newCard = createNewCard('word', MONDAY_NOON);

  test.each([
    ['Europe/Madrid', 'America/Los_Angeles'],
    ['Europe/Madrid', 'Asia/Shanghai'],
    ['Pacific/Kiritimati', 'Pacific/Pago_Pago'],
    ['Pacific/Pago_Pago', 'Pacific/Kiritimati'],
  ])('from %s to %s keeps a review at 04:00 on its date', (origin, destination) => {
    setTimeZone(origin);
    const card = applyRatings(newCard, [EASY], Date.parse('2027-01-11T12:00'));
    setTimeZone(destination);
    expect(getDueTime(card)).toBe(Date.parse('2027-01-17T04:00'));
  });

  test('keeps a step at its instant', () => {
    const card = applyRatings(newCard, [GOOD]);
    setTimeZone('Asia/Shanghai');
    expect(getDueTime(card)).toBe(MONDAY_NOON + 10 * MINUTE_MS);
  });
});
