import { z } from 'zod';
import { optionalText, requiredChoice } from '../../text/fields';
import { BEHAVIOR_KINDS, ONE_TO_FIVE, type BehaviorKind, type OneToFive } from '../entry';
import {
  sharedFields,
  asEntry,
  type CheckedEntry,
  type DraftContext,
  type DraftStart,
  type SharedDraft,
} from './draft';

export type BehaviorDraft = SharedDraft & {
  kind: BehaviorKind | null;
  intensity: OneToFive | null;
  context: string;
  tried: string;
  outcome: string;
};

export function behaviorDraft({ time, note, payload }: DraftStart<'behavior'>): BehaviorDraft {
  return {
    time,
    note,
    kind: payload.kind ?? null,
    intensity: payload.intensity ?? null,
    context: payload.context ?? '',
    tried: payload.tried ?? '',
    outcome: payload.outcome ?? '',
  };
}

export function behaviorSchema(context: DraftContext): z.ZodType<CheckedEntry, BehaviorDraft> {
  return z
    .object({
      ...sharedFields(context),
      kind: requiredChoice(BEHAVIOR_KINDS, 'Choose a challenging episode or a positive moment.'),
      intensity: z.literal(ONE_TO_FIVE).nullable(),
      context: optionalText,
      tried: optionalText,
      outcome: optionalText,
    })
    .transform((fields) => asEntry('behavior', fields));
}
