import { z } from 'zod';
import { requiredChoice, requiredName, typedNumber } from '../../text/fields';
import type { Locale } from '../../text/locale';
import { nameKey } from '../../text/names';
import { formatNumber } from '../../text/numbers';
import { DOSE_UNITS, type DoseUnit, type SupplementItem } from '../entry';
import {
  sharedFields,
  asEntry,
  type CheckedEntry,
  type DraftContext,
  type DraftStart,
  type SharedDraft,
} from './draft';

const MAX_DOSE = 100_000;

export type SupplementRow = { name: string; dose: string; unit: DoseUnit | null };
export type SupplementDraft = SharedDraft & { items: SupplementRow[] };

export function blankSupplementRow(name: string = ''): SupplementRow {
  return { name, dose: '', unit: null };
}

function supplementRows(items: SupplementItem[], locale: Locale): SupplementRow[] {
  return items.map((item) => ({ ...item, dose: formatNumber(item.dose, locale) }));
}

/** Adds an earlier entry's items. Rows that are blank, or name the same supplements, give way. */
export function withRepeatedItems(
  rows: SupplementRow[],
  items: SupplementItem[],
  locale: Locale,
): SupplementRow[] {
  const repeatedKeys = items.map((item) => nameKey(item.name));
  const kept = rows.filter(
    ({ name, dose }) => (name || dose) && !repeatedKeys.includes(nameKey(name)),
  );
  return [...kept, ...supplementRows(items, locale)];
}

export function supplementDraft(
  { time, note, payload, planTitle }: DraftStart<'supplement'>,
  locale: Locale,
): SupplementDraft {
  return {
    time,
    note,
    items: payload.items ? supplementRows(payload.items, locale) : [blankSupplementRow(planTitle)],
  };
}

export function supplementSchema(context: DraftContext): z.ZodType<CheckedEntry, SupplementDraft> {
  const tooLarge = `The largest dose Daylark can hold is ${MAX_DOSE}.`;
  const doseLimits = z
    .number(tooLarge)
    .positive('A dose must be more than 0.')
    .max(MAX_DOSE, tooLarge);
  const item = z.object({
    name: requiredName('Name the supplement.'),
    dose: typedNumber('Enter the dose.', doseLimits, context.locale),
    unit: requiredChoice(DOSE_UNITS, 'Choose a unit.'),
  });
  return z
    .object({ ...sharedFields(context), items: z.array(item).min(1) })
    .transform((fields) => asEntry('supplement', fields));
}
