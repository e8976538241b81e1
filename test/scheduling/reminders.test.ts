// The times of the planned reminders.
import { planReminderTimes } from '../../src/lib/scheduling/reminders';
import { MONDAY_NOON } from './fixtures';

test('the plan has one reminder on each of 14 consecutive days', () => {
  expect(planReminderTimes('19:00', MONDAY_NOON, MONDAY_NOON)).toEqual(
    Array.from({ length: 14 }, (_, index) => Date.parse(`2027-01-${11 + index}T19:00`)),
  );
});

test.each([
  ['has passed today', '08:30', '2027-01-11T04:00', '2027-01-12T08:30'],
  ['is the current time', '12:00', '2027-01-11T04:00', '2027-01-12T12:00'],
  ['is the due time', '04:00', '2027-01-14T04:00', '2027-01-14T04:00'],
  ['is before 04:00 on the due date', '00:00', '2027-01-14T04:00', '2027-01-15T00:00'],
  ['is just before a step falls due', '12:05', '2027-01-11T12:10', '2027-01-12T12:05'],
  ['is months away', '19:00', '2027-12-31T04:00', '2027-12-31T19:00'],
])('the first reminder on Monday at noon, if its time %s', (_name, timeOfDay, due, expected) => {
  expect(planReminderTimes(timeOfDay, Date.parse(due), MONDAY_NOON)[0]).toBe(Date.parse(expected));
});

test.each([
  ['19:00', ['2027-03-27T19:00+01:00', '2027-03-28T19:00+02:00', '2027-03-29T19:00+02:00']],
  ['02:30', ['2027-03-27T02:30+01:00', '2027-03-28T03:30+02:00', '2027-03-29T02:30+02:00']],
  ['02:30', ['2027-10-30T02:30+02:00', '2027-10-31T02:30+02:00', '2027-11-01T02:30+01:00']],
])('a reminder at %s comes once a day across a clock change: %j', (timeOfDay, expected) => {
  const times = planReminderTimes(timeOfDay, Date.parse(expected[0]), MONDAY_NOON);
  expect(times.slice(0, 3)).toEqual(expected.map(Date.parse));
});
