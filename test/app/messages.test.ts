import { describePercentage, describeDueTime } from '../../src/i18n/describe';
import { MESSAGES } from '../../src/i18n/messages';

const MONDAY_EVENING = Date.parse('2027-01-11T21:00:00+01:00');

it.each([
  [0, '0 cards', '0 tarjetas'],
  [1, '1 card', '1 tarjeta'],
  [10958, '10,958 cards', '10.958 tarjetas'],
])('a count of %d has the right plural and digit grouping', (count, english, spanish) => {
  expect(MESSAGES.en.common.cardCount(count)).toBe(english);
  expect(MESSAGES.es.common.cardCount(count)).toBe(spanish);
});

it.each([
  ['2027-01-11T20:00:00+01:00', 'now', 'ahora'],
  ['2027-01-11T21:09:30+01:00', 'in 10 min', 'en 10 min'],
  ['2027-01-12T04:00:00+01:00', 'tomorrow', 'mañana'],
  ['2027-01-14T04:00:00+01:00', 'in 3 days', 'en 3 días'],
  ['2027-03-03T04:00:00+01:00', 'on Mar 3, 2027', 'el 3 mar 2027'],
])('a due time of %s is described in both languages', (due, english, spanish) => {
  expect(describeDueTime(Date.parse(due), MONDAY_EVENING, MESSAGES.en)).toBe(english);
  expect(describeDueTime(Date.parse(due), MONDAY_EVENING, MESSAGES.es)).toBe(spanish);
});

it('a comprehension just under 100 is not shown as 100', () => {
  expect(describePercentage(99.9, MESSAGES.en)).toBe('99%');
});
