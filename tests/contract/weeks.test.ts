import { listTimeSlotStarts } from '@kvist/contract/timeSlots';
import { countIsoWeeks, getIsoWeek, getMondayOfDate, getMondayOfWeek } from '@kvist/contract/weeks';
import { expect, test } from 'vitest';

test.each([
  ['2027-01-01', 2026, 53, '2026-12-28'],
  ['2027-01-04', 2027, 1, '2027-01-04'],
  ['2027-03-28', 2027, 12, '2027-03-22'],
  ['2029-12-31', 2030, 1, '2029-12-31'],
])('%s is in %i week %i, which starts on %s', (date, year, week, monday) => {
  expect(getIsoWeek(date)).toEqual({ year, week });
  expect([getMondayOfDate(date), getMondayOfWeek({ year, week })]).toEqual([monday, monday]);
});

test('2026 has 53 weeks and 2027 has 52', () => {
  expect([2026, 2027].map(countIsoWeeks)).toEqual([53, 52]);
});

test('listTimeSlotStarts omits a time slot that would pass the end', () => {
  const [start, end] = [new Date('2027-01-11T13:00Z'), new Date('2027-01-11T14:15Z')];

  expect(listTimeSlotStarts(start, end, 30)).toEqual([
    '2027-01-11T13:00:00.000Z',
    '2027-01-11T13:30:00.000Z',
  ]);
});
