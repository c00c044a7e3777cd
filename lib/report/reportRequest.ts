import { addYears, parseISO } from 'date-fns';
import { z } from 'zod';
import { ENTRY_TYPES, type EntryType } from '../entries/entry';
import { dateAt, type DateRange, type LocalDate } from '../time/dates';

export type ReportRequest = DateRange & { sections: EntryType[] };

export function reportRequestSchema(today: LocalDate): z.ZodType<ReportRequest, ReportRequest> {
  return z
    .object({
      from: z.string(),
      to: z.string().refine((to) => to <= today, 'The last day can’t be in the future.'),
      sections: z.array(z.enum(ENTRY_TYPES)).min(1, 'Choose at least one section.'),
    })
    .refine(({ from, to }) => from <= to, {
      path: ['from'],
      error: 'The first day can’t come after the last day.',
    })
    .refine(({ from, to }) => to < dateAt(addYears(parseISO(from), 1)), {
      path: ['from'],
      error: 'A summary covers up to a year. Choose a shorter range.',
    });
}

/** The receiving app shows this name. Only the letters and digits of the child's name are kept. */
export function reportFileName(childName: string, { from, to }: DateRange): string {
  const words = childName.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return `${['Daylark', ...words, from, 'to', to].join('-')}.pdf`;
}
