import { z } from 'zod';
import type { Locale } from './locale';
import { tidyName } from './names';
import { readNumber } from './numbers';

export const MAX_TEXT_LENGTH = 2000;

/** Counts code points, so that a plain emoji is one character. */
function lengthOf(text: string): number {
  return [...text].length;
}

export function limitedText(limit: number = MAX_TEXT_LENGTH): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => lengthOf(text) <= limit, {
      error: ({ input }) => `Keep this to ${limit} characters. It has ${lengthOf(String(input))}.`,
    });
}

export const optionalText = limitedText().transform((text) => text || null);

export function requiredName(whenBlank: string, limit?: number): z.ZodType<string, string> {
  return z.string().transform(tidyName).pipe(limitedText(limit).min(1, whenBlank));
}

/** A choice that starts empty on the form and has to be made. */
export function requiredChoice<const Choice extends string | number>(
  choices: readonly Choice[],
  whenBlank: string,
): z.ZodType<Choice, Choice | null> {
  return z.literal(choices).nullable().pipe(z.literal(choices, whenBlank));
}

export function typedNumber(
  whenBlank: string,
  limits: z.ZodNumber,
  locale: Locale,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .min(1, whenBlank)
    .transform((typed, context) => {
      const number = readNumber(typed, locale);
      if ('value' in number) return number.value;
      context.addIssue(number.problem);
      return z.NEVER;
    })
    .pipe(limits);
}
