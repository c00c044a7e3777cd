import { deleteEntry, saveEntry } from '../../../lib/entries/saveEntry';
import { meal, MINA, night, THEO } from '../../builders';
import { expectWarnings, fakePhone } from '../../fakePhone';

function add(phone, entry) {
  return saveEntry(phone, { childId: entry.childId, content: entry });
}

function edit(phone, entry, more = {}) {
  return saveEntry(phone, { id: entry.id, childId: entry.childId, content: entry, ...more });
}

describe('a sleep', () => {
  const logged = night('Mon 20:00', 'Tue 06:00');

  test('that overlaps another is refused, with the other', async () => {
    const phone = await fakePhone({ entries: [logged] });

    await expect(add(phone, night('Tue 05:00', 'Tue 07:00'))).rejects.toMatchObject({
      other: logged,
    });
  });

  test.each([
    ['touch another', night('Tue 06:00', 'Tue 07:00')],
    ["overlap a sibling's", night('Mon 21:00', 'Tue 07:00', { child: THEO })],
  ])('may %s', async (_, sleep) => {
    const phone = await fakePhone({ children: [MINA, THEO], entries: [logged] });

    await expect(add(phone, sleep)).resolves.toBeUndefined();
  });

  test('that is edited does not overlap itself', async () => {
    await expect(edit(await fakePhone({ entries: [logged] }), logged)).resolves.toBeUndefined();
  });

  test('in progress holds the 18 hours after it', async () => {
    const phone = await fakePhone({ entries: [night('Mon 20:00')] });

    await expect(add(phone, night('Tue 13:59', 'Tue 15:00'))).rejects.toThrow('overlaps');
    await expect(add(phone, night('Tue 14:00', 'Tue 15:00'))).resolves.toBeUndefined();
  });
});

describe('a photo', () => {
  const lunch = meal({ photoFile: 'old.jpg' });
  const newPhoto = { newPhotoUri: 'cache/new.jpg' };

  async function phoneWithPhoto() {
    const phone = await fakePhone({ entries: [lunch] });
    phone.photos.kept.add('mina/old.jpg');
    return phone;
  }

  test('that is replaced leaves only the new file', async () => {
    const phone = await phoneWithPhoto();

    await edit(phone, lunch, newPhoto);

    const [stored] = await phone.storedEntries();
    expect(stored.payload.photoFile).not.toBe('old.jpg');
    expect([...phone.photos.kept]).toEqual([`mina/${stored.payload.photoFile}`]);
  });

  test('whose row cannot be written leaves only the old file', async () => {
    const phone = await phoneWithPhoto();
    phone.database.failOn(/INSERT INTO entries/);

    await expect(edit(phone, lunch, newPhoto)).rejects.toThrow();

    expect([...phone.photos.kept]).toEqual(['mina/old.jpg']);
  });

  test('that cannot be copied leaves the row as it was', async () => {
    const phone = await phoneWithPhoto();
    phone.photos.keep = () => Promise.reject(new Error('No space left'));

    await expect(edit(phone, { ...lunch, note: 'Changed' }, newPhoto)).rejects.toThrow();

    expect(await phone.storedEntries()).toEqual([lunch]);
  });

  test('that cannot be removed does not fail the save', async () => {
    expectWarnings();
    const phone = await phoneWithPhoto();
    phone.photos.remove = () => Promise.reject(new Error('The file is busy'));

    await expect(edit(phone, lunch, newPhoto)).resolves.toBeUndefined();
  });

  test('goes with its entry', async () => {
    const phone = await phoneWithPhoto();

    await deleteEntry(phone, lunch);

    expect(phone.photos.kept.size).toBe(0);
  });

  test('stays when its entry cannot be deleted', async () => {
    const phone = await phoneWithPhoto();
    phone.database.failOn(/DELETE FROM entries/);

    await expect(deleteEntry(phone, lunch)).rejects.toThrow();

    expect(phone.photos.kept.size).toBe(1);
  });
});

test('text that looks like SQL is stored as typed', async () => {
  const phone = await fakePhone();
  const entry = meal({ name: "Shepherd's pie", note: "'); DROP TABLE entries; --" });

  await add(phone, entry);

  expect(await phone.storedEntries()).toMatchObject([{ note: entry.note, payload: entry.payload }]);
});

test('an edit does not bring back an entry that was deleted meanwhile', async () => {
  await expect(edit(await fakePhone(), meal())).rejects.toThrow('has been deleted');
});
