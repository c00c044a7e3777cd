import { z } from 'zod';
import { optionalText, requiredChoice, requiredName } from '../../text/fields';
import { ONE_TO_FIVE, PARTICIPATIONS, type OneToFive, type Participation } from '../entry';
import {
  durationField,
  sharedFields,
  asEntry,
  type CheckedEntry,
  type DraftContext,
  type DraftStart,
  type SharedDraft,
} from './draft';

export type ActivityDraft = SharedDraft & {
  name: string;
  durationMin: string;
  participation: Participation | null;
  rating: OneToFive | null;
  howItWent: string;
};

export function activityDraft({
  time,
  note,
  payload,
  planTitle,
}: DraftStart<'activity'>): ActivityDraft {
  return {
    time,
    note,
    name: payload.name ?? planTitle ?? '',
    durationMin: String(payload.durationMin ?? ''),
    participation: payload.participation ?? null,
    rating: payload.rating ?? null,
    howItWent: payload.howItWent ?? '',
  };
}

export function activitySchema(context: DraftContext): z.ZodType<CheckedEntry, ActivityDraft> {
  return z
    .object({
      ...sharedFields(context),
      name: requiredName('Name the activity.'),
      durationMin: durationField(context.locale),
      participation: requiredChoice(PARTICIPATIONS, 'Choose how much they took part.'),
      rating: z.literal(ONE_TO_FIVE).nullable(),
      howItWent: optionalText,
    })
    .transform((fields) => asEntry('activity', fields));
}
