import type { Locale } from '../text/locale';
import { formatNumber } from '../text/numbers';
import { capitalized, counted, dotted } from '../text/phrases';
import { formatDuration, formatTime } from '../time/timeWords';
import type {
  BehaviorKind,
  BristolType,
  Entry,
  EntryType,
  Participation,
  SupplementItem,
} from './entry';
import { sleepMinutes, type Sleep } from './sleep';

export const TYPE_NAMES: Record<EntryType, { one: string; many: string }> = {
  meal: { one: 'Meal', many: 'Meals' },
  supplement: { one: 'Supplement', many: 'Supplements' },
  sleep: { one: 'Sleep', many: 'Sleep' },
  behavior: { one: 'Behavior', many: 'Behavior' },
  activity: { one: 'Activity', many: 'Activities' },
  bowel: { one: 'Bowel', many: 'Bowel movements' },
};

export const BEHAVIOR_NAMES: Record<BehaviorKind, string> = {
  challenging: 'Challenging episode',
  positive: 'Positive moment',
};

const PARTICIPATION_NAMES: Record<Participation, string> = {
  none: 'No participation',
  partial: 'Partial participation',
  full: 'Full participation',
};

export const BRISTOL_DESCRIPTIONS: Record<BristolType, string> = {
  1: 'Small, hard pellets',
  2: 'One firm, lumpy piece',
  3: 'One piece, cracked on top',
  4: 'One smooth, soft piece',
  5: 'Soft pieces with clear edges',
  6: 'Mushy, with ragged edges',
  7: 'Liquid, with no pieces',
};

export function entryTitle(entry: Entry): string {
  switch (entry.type) {
    case 'meal':
    case 'activity':
      return entry.payload.name;
    case 'supplement':
      return entry.payload.items.map((item) => item.name).join(', ');
    case 'sleep':
      return entry.payload.isNap ? 'Nap' : 'Night';
    case 'behavior':
      return BEHAVIOR_NAMES[entry.payload.kind];
    case 'bowel':
      return `Bristol type ${entry.payload.bristol}`;
  }
}

/** The line under the title. It is empty when nothing more was recorded. */
export function entryDetail(entry: Entry, locale: Locale): string {
  switch (entry.type) {
    case 'meal':
      return entry.payload.ingredients.join(', ') || 'Ingredients not recorded';
    case 'supplement':
      return entry.payload.items.map((item) => formatDose(item, locale)).join(', ');
    case 'sleep':
      return sleepDetail(entry.payload, locale);
    case 'behavior': {
      const { intensity, context } = entry.payload;
      return dotted(intensity !== null && `Intensity ${intensity}`, context);
    }
    case 'activity':
      return dotted(
        formatDuration(entry.payload.durationMin),
        PARTICIPATION_NAMES[entry.payload.participation],
      );
    case 'bowel':
      return dotted(capitalized(entry.payload.color), entry.payload.observations);
  }
}

export function entrySummary(entry: Entry, locale: Locale): string {
  return dotted(entryTitle(entry), entryDetail(entry, locale));
}

export function formatDose({ dose, unit }: SupplementItem, locale: Locale): string {
  return `${formatNumber(dose, locale)} ${unit === 'other' ? '(other unit)' : unit}`;
}

export function sleepTotal(sleep: Sleep): string {
  const minutes = sleepMinutes(sleep);
  return minutes === null ? 'in progress' : formatDuration(minutes);
}

function sleepDetail(sleep: Sleep, locale: Locale): string {
  return dotted(
    sleep.wakeTime && `until ${formatTime(sleep.wakeTime, locale)}`,
    sleepTotal(sleep),
    sleep.nightWakes.length > 0 && counted(sleep.nightWakes.length, 'waking'),
    sleep.sleptThrough && 'slept through',
  );
}
