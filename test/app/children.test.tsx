import { screen, waitFor } from '@testing-library/react-native';
import { meal, MINA, plan, THEO } from '../builders';
import { openApp, openSubscribed, openTab, press, relaunch, save, shown, type } from './driver';

test('first run leads through Add a child to Today', async () => {
  await openApp({ children: [] });

  await press('Get started');
  await type('Name or nickname', '  Mina ');
  await save();

  expect(await screen.findByLabelText('Switch child: Mina')).toBeVisible();
});

async function openFamily() {
  const phone = await openSubscribed({
    children: [MINA, THEO],
    entries: [meal({ name: 'Porridge' }), meal({ name: 'Pancakes', child: THEO })],
    plans: [
      plan({ title: 'Drops', reminderOn: true }),
      plan({ title: 'Syrup', reminderOn: true, child: THEO }),
    ],
  });
  await openTab('Settings');
  await waitFor(() => expect(phone.reminders.pending).toHaveLength(15));
  phone.photos.kept = new Set(['mina/a.jpg', 'theo/b.jpg']);
  phone.reminders.delivered = phone.reminders.pending.slice(0, 2);
  phone.pdf.sweep.mockClear();
  return phone;
}

function textInFile({ database }) {
  return Buffer.from(database.toFile()).toString('latin1');
}

describe('deleting a child', () => {
  async function askToDeleteMina(typedName) {
    await press('Edit Mina');
    await press('Delete child');
    await type('Type Mina to confirm', typedName);
  }

  async function deleteMina() {
    const phone = await openFamily();
    await askToDeleteMina(' mina ');
    await press('Delete');
    await shown('Pancakes');
    return phone;
  }

  test('waits for their name to be typed', async () => {
    await openFamily();

    await askToDeleteMina('Theo');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  test('leaves nothing of theirs readable in the file', async () => {
    expect(textInFile(await deleteMina())).not.toMatch(/Mina|Porridge|Drops/);
  });

  test("leaves only the other child's photos", async () => {
    expect([...(await deleteMina()).photos.kept]).toEqual(['theo/b.jpg']);
  });

  test("leaves only the other child's reminders, pending or delivered", async () => {
    const { pending, delivered } = (await deleteMina()).reminders;

    expect(pending.map(({ title }) => title)).not.toContain('Drops');
    expect(delivered.map(({ title }) => title)).toEqual(['Syrup']);
  });

  test('that fails says so, and loses nothing', async () => {
    const phone = await openFamily();
    phone.database.failOn(/DELETE FROM children/);

    await askToDeleteMina('Mina');
    await press('Delete');

    expect(await shown("Couldn't delete, try again")).toBeVisible();
    expect(await phone.storedEntries()).toHaveLength(1);
    expect(phone.photos.kept.size).toBe(2);
  });
});

describe('deleting all data', () => {
  async function deleteAll() {
    const phone = await openFamily();
    await press('Delete all data');
    await type('Type DELETE to confirm', 'delete');
    await press('Delete');
    await shown('Welcome to Daylark');
    return phone;
  }

  test('returns to first run, on the next launch too', async () => {
    await relaunch(await deleteAll());

    expect(await shown('Get started')).toBeVisible();
  });

  test('leaves nothing readable in the file', async () => {
    expect(textInFile(await deleteAll())).not.toMatch(/Mina|Theo|Porridge|Pancakes|Drops|Syrup/);
  });

  test('leaves no photo, reminder or temporary PDF', async () => {
    const { photos, reminders, pdf } = await deleteAll();

    expect([...photos.kept, ...reminders.pending, ...reminders.delivered]).toEqual([]);
    expect(pdf.sweep).toHaveBeenCalled();
  });

  test('keeps the subscription, even with the store out of reach', async () => {
    const phone = await deleteAll();
    phone.billing.setBehavior('fail');

    await relaunch(phone);
    await press('Get started');
    await press('Back');
    await openTab('Settings');

    expect(await shown(/You have Daylark Plus/)).toBeVisible();
  });
});
