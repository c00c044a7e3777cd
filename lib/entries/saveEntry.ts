import type { Photos } from '../photos/photos';
import { confirmItem } from '../routines/planItemsDb';
import { bestEffort } from '../storage/bestEffort';
import type { Sql, Storage } from '../storage/database';
import { Refusal } from '../storage/refusal';
import { dateAt, shiftDate } from '../time/dates';
import type { CheckedEntry } from './drafts/draft';
import { deleteEntryRow, findEntry, listEntriesOfTypes, writeEntry } from './entriesDb';
import { createEntry, inTimeOrder, photoFileOf, type Entry } from './entry';
import { MAX_SLEEP_DATE_GAP, sleepsOverlap } from './sleep';

type EntryStorage = Storage & { photos: Photos };

export type EntryToSave = CheckedEntry & {
  childId: string;
  /** Given when an entry is being edited. */
  id?: string;
  /** Given when saving confirms a plan item. */
  planItemId?: string;
};

export class SleepOverlapError extends Error {
  readonly other: Entry<'sleep'>;

  constructor(other: Entry<'sleep'>) {
    super('The sleep overlaps another');
    this.other = other;
  }
}

/** A new photo is stored before the row and an old one removed after it, so no row lacks its file. */
export async function saveEntry(storage: EntryStorage, toSave: EntryToSave): Promise<void> {
  const { childId, content, newPhotoUri } = toSave;
  let entry = createEntry(toSave.id ?? storage.newId(), childId, content);
  let newPhotoFile: string | null = null;

  try {
    if (entry.type === 'meal' && newPhotoUri) {
      newPhotoFile = `${storage.newId()}.jpg`;
      await storage.photos.keep(newPhotoUri, childId, newPhotoFile);
      entry = { ...entry, payload: { ...entry.payload, photoFile: newPhotoFile } };
    }
    const previous = await replaceRow(storage, entry, toSave);
    if (previous && photoFileOf(previous) !== photoFileOf(entry)) {
      await removePhoto(storage, childId, photoFileOf(previous));
    }
  } catch (error) {
    await removePhoto(storage, childId, newPhotoFile);
    throw error;
  }
}

export async function deleteEntry(storage: EntryStorage, entry: Entry): Promise<void> {
  await deleteEntryRow(storage.database, entry.id);
  await removePhoto(storage, entry.childId, photoFileOf(entry));
}

/** Returns the entry as it was before, if it existed. */
function replaceRow(
  { database, now }: Storage,
  entry: Entry,
  { id: editedId, planItemId }: EntryToSave,
): Promise<Entry | null> {
  return database.transaction(async (transaction) => {
    if (entry.type === 'sleep') await refuseOverlap(transaction, entry);
    const previous = await findEntry(transaction, entry.childId, entry.id);
    if (editedId && !previous) throw new Refusal('This entry has been deleted.');
    await writeEntry(transaction, entry, now());
    if (planItemId) await confirmItem(transaction, planItemId, entry.id, dateAt(now()));
    return previous;
  });
}

async function refuseOverlap(sql: Sql, sleep: Entry<'sleep'>): Promise<void> {
  const nearby = {
    from: shiftDate(sleep.date, -MAX_SLEEP_DATE_GAP),
    to: shiftDate(sleep.date, MAX_SLEEP_DATE_GAP),
  };
  const others = await listEntriesOfTypes(sql, sleep.childId, nearby, ['sleep']);
  const clash = inTimeOrder(others).find(
    (other) => other.id !== sleep.id && sleepsOverlap(sleep, other),
  );
  if (clash) throw new SleepOverlapError(clash);
}

async function removePhoto(
  { photos }: EntryStorage,
  childId: string,
  file: string | null,
): Promise<void> {
  if (file) await bestEffort(photos.remove(childId, file));
}
