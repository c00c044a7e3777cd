import { sleepDraft, sleepSchema } from '../../../lib/entries/drafts/sleepDraft';
import { startOfEntry } from '../../../lib/entries/drafts/starts';
import { looksLikeNap } from '../../../lib/entries/sleep';
import { endSleep } from '../../../lib/entries/wokeUp';
import { instant, LOCALE, nap, night, SUN, time } from '../../builders';

const schema = sleepSchema({ now: () => instant('Sun 12:00'), locale: LOCALE });

function check(sleep, ...wakings) {
  const draft = sleepDraft(startOfEntry(sleep), SUN);
  const result = schema.safeParse({
    ...draft,
    wakings: wakings.map(([clock, minutes]) => ({ clock, minutes, original: null })),
  });
  return { saved: result.data?.content.payload, problem: result.error?.issues[0].message };
}

describe('the wake time', () => {
  test.each([
    ['Mon 21:00', 'Mon 21:00', /after bedtime/],
    ['Mon 21:00', 'Tue 15:01', /18 hours/],
    ['Sun 11:00', 'Sun 12:06', /in the future/],
  ])('from %s to %s is refused', (from, to, cause) => {
    expect(check(night(from, to)).problem).toMatch(cause);
  });

  test('may be exactly 18 hours after bedtime', () => {
    expect(check(night('Mon 21:00', 'Tue 15:00')).problem).toBeUndefined();
  });
});

describe('a waking', () => {
  const sleep = night('Mon 21:00', 'Tue 07:00');

  test.each([
    ['01:15', 'Tue 01:15'],
    ['23:15', 'Mon 23:15'],
  ])('at %s falls on %s', (clock, expected) => {
    expect(check(sleep, [clock, '20']).saved.nightWakes[0].at).toBe(time(expected));
  });

  test.each(['20:30', '06:50', '08:00'])(
    'of 20 minutes from %s lies outside the sleep',
    (clock) => {
      expect(check(sleep, [clock, '20']).problem).toMatch(/between bedtime and wake time/);
    },
  );

  test('may not overlap another', () => {
    expect(check(sleep, ['01:00', '20'], ['01:10', '5']).problem).toMatch(/overlaps/);
  });

  test('cannot go with "Slept through"', () => {
    expect(
      check(night('Mon 21:00', 'Tue 07:00', { sleptThrough: true }), ['01:00', '5']).problem,
    ).toMatch(/Slept through/);
  });
});

test.each([
  ['Mon 05:59', 'Mon 07:00', false],
  ['Mon 06:00', 'Mon 07:00', true],
  ['Mon 18:59', 'Mon 20:00', true],
  ['Mon 19:00', 'Mon 20:00', false],
  ['Mon 13:00', 'Mon 17:00', false],
  ['Mon 17:59', null, true],
  ['Mon 18:00', null, false],
])('that a sleep from %s to %s is preset to Nap is %s', (from, to, isNap) => {
  expect(looksLikeNap(time(from), to && time(to))).toBe(isNap);
});

test('"Woke up" does not silently make a 13-hour nap of an early bedtime', () => {
  expect(endSleep(nap('Mon 17:30'), instant('Tue 06:30'))).toBeNull();
});
