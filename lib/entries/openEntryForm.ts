import { startOfItem } from '../routines/planItem';
import { findLastConfirmedLike } from '../routines/planItemsDb';
import type { Storage } from '../storage/database';
import type { DraftStart } from './drafts/draft';
import { blankStart, startOfEntry } from './drafts/starts';
import { findEntry, listLatestOfType } from './entriesDb';
import type { Entry, EntryType } from './entry';
import type { FormRequest } from './formRequest';
import { RECENT_ENTRY_COUNT } from './recentEntries';
import { startOfEndedSleep } from './wokeUp';

export type OpenedForm = {
  start: DraftStart;
  /** The entry being edited. */
  entry: Entry | null;
  /** What chips and suggestions are made from, newest first. */
  recent: Entry[];
};

const TYPES_WITH_NAMES: EntryType[] = ['meal', 'supplement', 'activity'];

export async function openEntryForm(storage: Storage, request: FormRequest): Promise<OpenedForm> {
  const { childId, type } = request;
  const recent = TYPES_WITH_NAMES.includes(type)
    ? await listLatestOfType(storage.database, childId, type, RECENT_ENTRY_COUNT)
    : [];
  return { ...(await readStart(storage, request)), recent };
}

async function readStart(
  { database, now }: Storage,
  { childId, type, purpose }: FormRequest,
): Promise<Omit<OpenedForm, 'recent'>> {
  if (purpose.kind === 'add') return { start: blankStart(type, purpose.date, now()), entry: null };

  if (purpose.kind === 'confirm') {
    const lastItem = await findLastConfirmedLike(database, purpose.item);
    const lastEntry = lastItem?.entryId
      ? await findEntry(database, childId, lastItem.entryId)
      : null;
    return { start: startOfItem(purpose.item, lastEntry, now()), entry: null };
  }

  const entry = await findEntry(database, childId, purpose.entryId);
  if (!entry) throw new Error('The entry is no longer in the log');
  const justWoke = purpose.kind === 'wokeUp' && entry.type === 'sleep';
  return { start: justWoke ? startOfEndedSleep(entry, now()) : startOfEntry(entry), entry };
}
