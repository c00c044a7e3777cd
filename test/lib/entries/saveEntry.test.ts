import { deleteEntry, saveEntry } from '../../../lib/entries/saveEntry';
import { meal, MINA, night, THEO } from '../../builders';
import { expectWarnings, fakePhone } from '../../fakePhone';

function save(phone, entry, more = {}) {
  return saveEntry(phone, { id: entry.id, childId: entry.childId, content: entry, ...more });
}

describe('a sleep', () => {
  const logged = night('Mon 20:00', 'Tue 06:00');

  test('that overlaps another is refused, with the other', async () => {
    const phone = await fakePhone({ entries: [logged] });

    await expect(save(phone, night('Tue 05:00', 'Tue 07:00'))).rejects.toMatchObject({
      other: logged,
    });
  });

  test.each([
    ['touch another', night('Tue 06:00', 'Tue 07:00')],
    ['be saved over itself', logged],
    ["overlap a sibling's", night('Mon 21:00', 'Tue 07:00', { child: THEO })],
  ])('may %s', async (_, sleep) => {
    const phone = await fakePhone({ children: [MINA, THEO], entries: [logged] });

    await expect(save(phone, sleep)).resolves.toBeUndefined();
  });

  test('in progress holds the 18 hours after it', async () => {
    const phone = await fakePhone({ entries: [night('Mon 20:00')] });

    await expect(save(phone, night('Tue 13:59', 'Tue 15:00'))).rejects.toThrow('overlaps');
    await expect(save(phone, night('Tue 14:00', 'Tue 15:00'))).resolves.toBeUndefined();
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

    await save(phone, lunch, newPhoto);

    const [stored] = await phone.storedEntries();
    expect(stored.payload.photoFile).not.toBe('old.jpg');
    expect([...phone.photos.kept]).toEqual([`mina/${stored.payload.photoFile}`]);
  });

  test('whose row cannot be written leaves only the old file', async () => {
    const phone = await phoneWithPhoto();
    phone.database.failOn(/INSERT INTO entries/);

    await expect(save(phone, lunch, newPhoto)).rejects.toThrow();

    expect([...phone.photos.kept]).toEqual(['mina/old.jpg']);
  });

  test('that cannot be copied leaves the row as it was', async () => {
    const phone = await phoneWithPhoto();
    phone.photos.keep = () => Promise.reject(new Error('No space left'));

    await expect(save(phone, { ...lunch, note: 'Changed' }, newPhoto)).rejects.toThrow();

    expect(await phone.storedEntries()).toEqual([lunch]);
  });

  test('that cannot be removed does not fail the save', async () => {
    expectWarnings();
    const phone = await phoneWithPhoto();
    phone.photos.remove = () => Promise.reject(new Error('The file is busy'));

    await expect(save(phone, lunch, newPhoto)).resolves.toBeUndefined();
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

  await save(phone, entry);

  expect(await phone.storedEntries()).toEqual([entry]);
});
