import { addDaysToDate, getStartOfSchoolDate, toSchoolDate } from '@kvist/contract/time';
import { expect, test } from 'vitest';

test.each([
  ['2027-01-15', '2027-01-14T23:00:00.000Z'],
  ['2027-07-15', '2027-07-14T22:00:00.000Z'],
])('starts %s at %s', (date, expectedInstant) => {
  expect(getStartOfSchoolDate(date).toISOString()).toBe(expectedInstant);
});

test('returns the Stockholm date when UTC is still on the day before', () => {
  expect(toSchoolDate('2026-12-31T23:30:00Z')).toBe('2027-01-01');
});

test('adds a calendar day across the end of daylight saving time', () => {
  expect(addDaysToDate('2027-10-31', 1)).toBe('2027-11-01');
});
