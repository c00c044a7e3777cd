import { screen } from '@testing-library/react-native';
import { activity, meal, plan, SAT, supplement, time } from '../builders';
import { choose, openApp, openTab, press, save, shown, type } from './driver';

async function lastSaved(phone) {
  await shown('1 logged');
  return (await phone.storedEntries()).at(-1);
}

test('an episode takes 3 taps, and has no intensity', async () => {
  const phone = await openApp();

  await press('Add behavior');
  await choose('Challenging episode');
  await save();

  expect((await lastSaved(phone)).payload).toMatchObject({ kind: 'challenging', intensity: null });
});

test('a bowel movement takes 4 taps', async () => {
  const phone = await openApp();

  await press('Add bowel');
  await choose('Type 4');
  await choose('Brown');
  await save();

  expect((await lastSaved(phone)).payload).toMatchObject({ bristol: 4, color: 'brown' });
});

test.each([
  ['Porridge', meal({ name: 'Porridge', ingredients: ['oats'] })],
  ['Vitamin D', supplement()],
  ['Swimming', activity()],
])('logging %s again takes 3 taps', async (chip, earlier) => {
  const phone = await openApp({ entries: [earlier] });

  await press(`Add ${earlier.type}`);
  await press(chip);
  await save();

  expect(await lastSaved(phone)).toMatchObject({
    occurredAt: time('Sun 12:00'),
    payload: earlier.payload,
  });
});

describe('a supplement chip', () => {
  const entries = [supplement({ name: 'Zinc' }), supplement({ name: 'Iron' })];

  function namesOnForm() {
    return screen.getAllByLabelText('Name').map((field) => field.props.value);
  }

  test('adds to another', async () => {
    await openApp({ entries });
    await press('Add supplement');

    await press('Zinc');
    await press('Iron');

    expect(namesOnForm()).toEqual(['Zinc', 'Iron']);
  });

  test('replaces what a routine filled in', async () => {
    await openApp({ entries, plans: [plan()] });
    await press('Evening supplement');

    await press('Zinc');

    expect(namesOnForm()).toEqual(['Zinc']);
  });
});

test('ingredients are suggested as they are typed', async () => {
  await openApp({ entries: [meal({ ingredients: ['Milk', 'Oats'] })] });

  await press('Add meal');
  await type('Ingredients', 'mi');

  expect(screen.getByLabelText('Add Milk')).toBeVisible();
  expect(screen.queryByLabelText('Add Oats')).toBeNull();
});

test('a quick time can reach back over midnight', async () => {
  await openApp({ now: 'Sun 01:00' });

  await press('Add behavior');
  await press('Time 2 h ago');

  expect(await shown('Yesterday, 9 May, 23:00')).toBeVisible();
});

test('an entry added from a past Timeline day starts on that date', async () => {
  await openApp();

  await openTab('Timeline');
  await press('Previous day');
  await press('Add meal');

  expect(await screen.findByLabelText('Time date')).toHaveDisplayValue(SAT);
});
