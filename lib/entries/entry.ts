import type { LocalDate } from '../time/dates';
import { dateOf, instantOf, type LoggedTime } from '../time/loggedTime';

export const ENTRY_TYPES = [
  'meal',
  'supplement',
  'sleep',
  'behavior',
  'activity',
  'bowel',
] as const;
export const DOSE_UNITS = [
  'mg',
  'mcg',
  'g',
  'ml',
  'drops',
  'tablet',
  'capsule',
  'IU',
  'other',
] as const;
export const BEHAVIOR_KINDS = ['challenging', 'positive'] as const;
export const PARTICIPATIONS = ['none', 'partial', 'full'] as const;
export const ONE_TO_FIVE = [1, 2, 3, 4, 5] as const;
export const BRISTOL_TYPES = [1, 2, 3, 4, 5, 6, 7] as const;
export const STOOL_COLORS = ['brown', 'yellow', 'green', 'black', 'red', 'pale', 'other'] as const;

export type EntryType = (typeof ENTRY_TYPES)[number];
export type DoseUnit = (typeof DOSE_UNITS)[number];
export type BehaviorKind = (typeof BEHAVIOR_KINDS)[number];
export type Participation = (typeof PARTICIPATIONS)[number];
export type OneToFive = (typeof ONE_TO_FIVE)[number];
export type BristolType = (typeof BRISTOL_TYPES)[number];
export type StoolColor = (typeof STOOL_COLORS)[number];

export type SupplementItem = { name: string; dose: number; unit: DoseUnit };
export type Waking = { at: LoggedTime; minutes: number };

/** Stored as JSON. Null is a field left blank, which answers nothing. */
export type Payloads = {
  meal: { name: string; ingredients: string[]; photoFile: string | null };
  supplement: { items: SupplementItem[] };
  sleep: {
    bedtime: LoggedTime;
    wakeTime: LoggedTime | null;
    nightWakes: Waking[];
    isNap: boolean;
    sleptThrough: boolean;
    observation: string | null;
  };
  behavior: {
    kind: BehaviorKind;
    intensity: OneToFive | null;
    context: string | null;
    tried: string | null;
    outcome: string | null;
  };
  activity: {
    name: string;
    durationMin: number;
    participation: Participation;
    rating: OneToFive | null;
    howItWent: string | null;
  };
  bowel: { bristol: BristolType; color: StoolColor; observations: string | null };
};

/** What a form gives: a union tagged by `type`, or one member of it, as in `EntryContent<'meal'>`. */
export type EntryContent<Type extends EntryType = EntryType> = {
  [Each in Type]: {
    type: Each;
    occurredAt: LoggedTime;
    note: string | null;
    payload: Payloads[Each];
  };
}[Type];

export type Entry<Type extends EntryType = EntryType> = EntryContent<Type> & {
  id: string;
  childId: string;
  /** The date and the instant of `occurredAt`, worked out once. */
  date: LocalDate;
  instant: number;
};

export function createEntry(id: string, childId: string, content: EntryContent): Entry {
  const { occurredAt } = content;
  return { ...content, id, childId, date: dateOf(occurredAt), instant: instantOf(occurredAt) };
}

/** Oldest first. Ties go by id, so that the order of saving changes nothing. */
export function inTimeOrder<Item extends { instant: number; id: string }>(items: Item[]): Item[] {
  return [...items].sort(
    (first, second) => first.instant - second.instant || (first.id < second.id ? -1 : 1),
  );
}

export function photoFileOf(entry: Entry): string | null {
  return entry.type === 'meal' ? entry.payload.photoFile : null;
}
