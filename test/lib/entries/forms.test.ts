import { childSchema } from '../../../lib/children/child';
import { activityDraft, activitySchema } from '../../../lib/entries/drafts/activityDraft';
import { mealDraft, mealSchema } from '../../../lib/entries/drafts/mealDraft';
import { startOfEntry } from '../../../lib/entries/drafts/starts';
import { supplementDraft, supplementSchema } from '../../../lib/entries/drafts/supplementDraft';
import { addIngredients } from '../../../lib/entries/ingredients';
import { formatAverage } from '../../../lib/text/numbers';
import { activity, instant, LOCALE, meal, MINA, SUN, supplement } from '../../builders';

const context = { now: () => instant('Sun 12:00'), locale: LOCALE };
const commaContext = { ...context, locale: { ...LOCALE, decimalMark: ',' } };

function problemOf(result) {
  return result.error?.issues[0].message;
}

describe('a dose', () => {
  function check(dose, phone = context) {
    return supplementSchema(phone).safeParse({
      ...supplementDraft(startOfEntry(supplement()), LOCALE),
      items: [{ name: 'Zinc', dose, unit: 'mg' }],
    });
  }

  function doseOf(result) {
    return result.data.content.payload.items[0].dose;
  }

  test.each([
    ['0,5', 0.5],
    ['0.5', 0.5],
    ['.5', 0.5],
    [' 0.5 ', 0.5],
    ['0,125', 0.125],
    ['1 000', 1000],
    ['100000', 100000],
  ])('of "%s" is %d on any phone', (typed, dose) => {
    expect([doseOf(check(typed)), doseOf(check(typed, commaContext))]).toEqual([dose, dose]);
  });

  test.each([
    ['1,000', context],
    ['1.000', commaContext],
  ])('of "%s", with the other decimal mark, is never guessed', (typed, phone) => {
    expect(problemOf(check(typed, phone))).toBe('Is that 1000 or 1? Type the one you mean.');
  });

  test.each([
    ['1/2', /fraction/],
    ['½', /fraction/],
    ['.', /digits/],
    ['5mg', /digits/],
    ['', /Enter the dose/],
    ['0', /more than 0/],
    ['-1', /more than 0/],
    ['100001', /100000/],
  ])('of "%s" is refused with its cause', (typed, cause) => {
    expect(problemOf(check(typed))).toMatch(cause);
  });

  test('of 1.125 survives an edit on a phone with a decimal comma', () => {
    const draft = supplementDraft(startOfEntry(supplement({ dose: 1.125 })), commaContext.locale);

    expect(doseOf(supplementSchema(commaContext).safeParse(draft))).toBe(1.125);
  });
});

describe('any entry', () => {
  const check = (entry) => mealSchema(context).safeParse(mealDraft(startOfEntry(entry)));

  test('may be 5 minutes ahead', () => {
    expect(check(meal({ at: 'Sun 12:05' })).success).toBe(true);
  });

  test('may not be 6 minutes ahead', () => {
    expect(problemOf(check(meal({ at: 'Sun 12:06' })))).toMatch(/in the future/);
  });

  test('holds a note of 2000 characters, emoji too', () => {
    expect(check(meal({ note: '🙂'.repeat(2000) })).success).toBe(true);
  });

  test('refuses a longer note, and says how long it is', () => {
    expect(problemOf(check(meal({ note: 'a'.repeat(2001) })))).toBe(
      'Keep this to 2000 characters. It has 2001.',
    );
  });

  test('stores a note of only spaces as blank', () => {
    expect(check(meal({ note: '  ' })).data.content.note).toBeNull();
  });
});

test.each([
  ['1', true],
  ['1440', true],
  ['0', false],
  ['1441', false],
  ['1,5', false],
])('that an activity may last "%s" minutes is %s', (durationMin, isAllowed) => {
  const draft = { ...activityDraft(startOfEntry(activity())), durationMin };

  expect(activitySchema(context).safeParse(draft).success).toBe(isAllowed);
});

describe('ingredients', () => {
  test('are not listed twice in another letter case', () => {
    expect(addIngredients(['Milk'], ' MILK , oats')).toEqual(['Milk', 'oats']);
  });

  test('are not split at a decimal comma', () => {
    expect(addIngredients([], 'milk 1,5 fat, oats')).toEqual(['milk 1,5 fat', 'oats']);
  });
});

test.each([
  [{ name: '  ' }, 'Enter a name or nickname.'],
  [{ name: 'a'.repeat(41) }, 'Keep this to 40 characters. It has 41.'],
  [{ birthDate: '2026-05-11' }, 'A birth date can’t be in the future.'],
])('a child with %j is refused', (fields, message) => {
  expect(problemOf(childSchema(SUN).safeParse({ ...MINA, ...fields }))).toBe(message);
});

test('a small average is never shown as 0.0', () => {
  expect(formatAverage(1 / 89, LOCALE)).toBe('Under 0.1');
});
