import type { PlanItem } from '../routines/planItem';
import type { LocalDate } from '../time/dates';
import type { Entry, EntryType } from './entry';

/** Why an entry form is being opened. */
type FormPurpose =
  | { kind: 'add'; date: LocalDate }
  | { kind: 'edit' | 'wokeUp'; entryId: string }
  | { kind: 'confirm'; item: PlanItem };

/** It names the child, so that a form saves to the same child whoever becomes the active one. */
export type FormRequest = { childId: string; type: EntryType; purpose: FormPurpose };

export function formForEntry(
  { id, childId, type }: Entry,
  kind: 'edit' | 'wokeUp' = 'edit',
): FormRequest {
  return { childId, type, purpose: { kind, entryId: id } };
}

export function formForItem(item: PlanItem): FormRequest {
  const { childId, entryType, entryId } = item;
  return {
    childId,
    type: entryType,
    purpose: entryId ? { kind: 'edit', entryId } : { kind: 'confirm', item },
  };
}
