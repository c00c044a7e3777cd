import { z } from 'zod';
import { optionalText, requiredChoice } from '../../text/fields';
import { BRISTOL_TYPES, STOOL_COLORS, type BristolType, type StoolColor } from '../entry';
import {
  sharedFields,
  asEntry,
  type CheckedEntry,
  type DraftContext,
  type DraftStart,
  type SharedDraft,
} from './draft';

export type BowelDraft = SharedDraft & {
  bristol: BristolType | null;
  color: StoolColor | null;
  observations: string;
};

export function bowelDraft({ time, note, payload }: DraftStart<'bowel'>): BowelDraft {
  return {
    time,
    note,
    bristol: payload.bristol ?? null,
    color: payload.color ?? null,
    observations: payload.observations ?? '',
  };
}

export function bowelSchema(context: DraftContext): z.ZodType<CheckedEntry, BowelDraft> {
  return z
    .object({
      ...sharedFields(context),
      bristol: requiredChoice(BRISTOL_TYPES, 'Choose the closest type.'),
      color: requiredChoice(STOOL_COLORS, 'Choose a color.'),
      observations: optionalText,
    })
    .transform((fields) => asEntry('bowel', fields));
}
