import { draftOfTime, resolveDraft } from '../../lib/time/timeDraft';
import { formatAge, formatClock, formatDay, formatDuration } from '../../lib/time/timeWords';
import { LOCALE, SUN } from '../builders';

const IN_KATHMANDU = '2026-07-10T07:30:00+05:45';

test('a time that is not touched is not rewritten', () => {
  expect(resolveDraft(draftOfTime(IN_KATHMANDU))).toBe(IN_KATHMANDU);
});

test('a corrected time stays in the zone it was logged in', () => {
  expect(resolveDraft({ ...draftOfTime(IN_KATHMANDU), clock: '08:00' })).toBe(
    '2026-07-10T08:00:00+05:45',
  );
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['19:30', '7:30 PM'],
])('%s on a 12-hour phone is %s', (clock, shown) => {
  expect(formatClock(clock, { ...LOCALE, uses24HourClock: false })).toBe(shown);
});

test('a date in another year names its year', () => {
  expect(formatDay('2025-12-30', SUN)).toBe('Tue 30 Dec 2025');
});

test('a duration never rounds to 60 minutes', () => {
  expect(formatDuration(539.7)).toBe('9 h');
});

test.each([
  ['2026-05-01', 'Under 1 month'],
  ['2024-11-10', '18 months'],
  ['2020-05-11', '5 years 11 months'],
])('a child born on %s is %s old on 10 May 2026', (birthDate, age) => {
  expect(formatAge(birthDate, SUN)).toBe(age);
});
