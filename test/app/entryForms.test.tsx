import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { activity, bowel, episode, meal, night, supplement, waking } from '../builders';
import { choose, openApp, press, save, shown, type } from './driver';

async function startPorridge(records) {
  const phone = await openApp(records);
  await press('Add meal');
  await type('Meal name', 'Porridge');
  return phone;
}

describe('ingredients', () => {
  test('that are typed but not made a chip are saved', async () => {
    await startPorridge();

    await type('Ingredients', 'oats');
    await save();

    expect(await shown('12:00 · oats')).toBeVisible();
  });

  test('pasted as "oats, milk" become two chips', async () => {
    await startPorridge();

    await type('Ingredients', 'oats, milk');

    expect(screen.getByLabelText('Remove oats')).toBeVisible();
    expect(screen.getByLabelText('Remove milk')).toBeVisible();
  });
});

describe('saving', () => {
  test('twice during a slow write makes one entry', async () => {
    const phone = await startPorridge();
    const button = screen.getByRole('button', { name: 'Save for Mina' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await shown('Latest');
    expect(await phone.storedEntries()).toHaveLength(1);
  });

  test('that fails leaves the form open as it was', async () => {
    const phone = await startPorridge();
    phone.database.failOn(/INSERT INTO entries/);

    await save();

    expect(await shown("Couldn't save, try again")).toBeVisible();
    expect(screen.getByLabelText('Meal name')).toHaveDisplayValue('Porridge');
  });

  test('that failed can be tried again, photo and all', async () => {
    const phone = await startPorridge();
    await press('Take a photo');
    phone.database.failOn(/INSERT INTO entries/);
    await save();
    await shown("Couldn't save, try again");

    phone.database.intercept(null);
    await save();

    await shown('Latest');
    expect(phone.photos.kept.size).toBe(1);
  });

  test('with two errors announces the first', async () => {
    await openApp();
    await press('Add supplement');
    await type('Name', 'Zinc');

    await save();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter the dose.');
  });

  test('a note that is too long is refused, and none of it is cut', async () => {
    await startPorridge();

    await type('Note', 'a'.repeat(2500));
    await save();

    expect(await shown(/It has 2500/)).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(2500));
  });
});

describe('going back', () => {
  test('from a changed form asks first', async () => {
    await startPorridge();

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Meal name')).toHaveDisplayValue('Porridge');
  });

  test('after filling the form from a chip asks too', async () => {
    await openApp({ entries: [activity()] });
    await press('Add activity');
    await press('Swimming');

    await press('Back');

    expect(await shown('Discard changes?')).toBeVisible();
  });

  test('and discarding leaves no photo behind', async () => {
    const { photos } = await startPorridge();
    await press('Take a photo');

    await press('Back');
    await press('Discard');

    await shown('Add an entry');
    expect([...photos.temporary, ...photos.kept]).toEqual([]);
  });
});

describe('the camera', () => {
  test('when cancelled leaves the form unchanged', async () => {
    const { photos } = await openApp();
    photos.nextPick = { kind: 'cancelled' };
    await press('Add meal');

    await press('Take a photo');
    await press('Back');

    expect(await shown('Add an entry')).toBeVisible();
  });

  test('when refused says how to allow it', async () => {
    const { photos } = await startPorridge();
    photos.nextPick = { kind: 'refused' };

    await press('Take a photo');

    expect(await shown(/Allow it in system settings/)).toBeVisible();
  });

  test('holds up Save until its photo is ready', async () => {
    const { photos } = await startPorridge();
    photos.nextPick = new Promise(() => undefined);

    await press('Take a photo');
    await save();

    expect(await shown(/The photo is almost ready/)).toBeVisible();
  });
});

test('an optional choice can be cleared again', async () => {
  await openApp();
  await press('Add behavior');

  await choose('4');
  await choose('4');

  expect(screen.getByRole('radio', { name: '4' })).not.toBeChecked();
});

test.each([
  ['Lunch', meal({ at: 'Mon 07:30 -07:00', ingredients: ['oats'], photoFile: 'a.jpg' })],
  ['Vitamin D', supplement({ dose: 0.5 })],
  [
    'Night',
    night('Mon 13:00', 'Mon 15:00', {
      nightWakes: [waking('Mon 14:00', 5)],
      observation: 'Restless',
    }),
  ],
  ['Challenging', episode({ intensity: 3, context: 'Shop', tried: 'Hug', outcome: 'Settled' })],
  ['Swimming', activity({ rating: 4, howItWent: 'Happy' })],
  ['Bristol', bowel({ observations: 'Quick' })],
])('editing the note of "%s" changes nothing else', async (title, entry) => {
  const phone = await openApp({ entries: [entry] });

  await press(title);
  await type('Note', 'Added later');
  await save();

  await shown('Latest');
  expect(await phone.storedEntries()).toEqual([{ ...entry, note: 'Added later' }]);
});

test.each([
  ['intensity', episode({ intensity: 4 }), 'Challenging', () => choose('4')],
  ['photoFile', meal({ photoFile: 'a.jpg' }), 'Lunch', () => press('Remove photo')],
  ['wakeTime', night('Sat 21:00', 'Sun 07:00'), 'Night', () => press('Clear wake time')],
])('a saved %s can be made blank again', async (field, entry, title, clear) => {
  const phone = await openApp({ entries: [entry] });
  await press(title);

  await clear();
  await save();

  await shown('Add an entry');
  expect((await phone.storedEntries())[0].payload[field]).toBeNull();
});
