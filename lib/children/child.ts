import { z } from 'zod';
import { requiredName } from '../text/fields';
import type { LocalDate } from '../time/dates';

const MAX_NAME_LENGTH = 40;

export const CHILD_COLORS = ['teal', 'green', 'blue', 'peach', 'sand', 'lilac'] as const;
export type ChildColor = (typeof CHILD_COLORS)[number];

export type ChildProfile = { name: string; birthDate: LocalDate | null; color: ChildColor | null };
export type Child = ChildProfile & { id: string };

export function childSchema(today: LocalDate): z.ZodType<ChildProfile, ChildProfile> {
  return z.object({
    name: requiredName('Enter a name or nickname.', MAX_NAME_LENGTH),
    birthDate: z
      .string()
      .refine((date) => date <= today, 'A birth date can’t be in the future.')
      .nullable(),
    color: z.enum(CHILD_COLORS).nullable(),
  });
}
