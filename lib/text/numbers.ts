import type { Locale } from './locale';

export type TypedNumber = { value: number } | { problem: string };

const DECIMAL = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;
const GROUPED_BY_SPACES = /^\d{1,3}( \d{3})+([.,]\d+)?$/;
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Takes either decimal mark on any phone, and refuses to guess where a mark could group thousands. */
export function readNumber(typed: string, locale: Locale): TypedNumber {
  const trimmed = typed.normalize('NFKC').trim();
  const text = GROUPED_BY_SPACES.test(trimmed) ? trimmed.replace(/ /g, '') : trimmed;

  if (/[/⁄]/.test(text)) {
    return { problem: `Write a fraction as a decimal, like ${formatNumber(0.5, locale)}.` };
  }
  if (!DECIMAL.test(text)) return { problem: 'Use digits, with at most one decimal mark.' };

  const value = Number(text.replace(',', '.'));
  if (MAYBE_THOUSANDS.test(text) && !text.includes(locale.decimalMark)) {
    const thousands = text.replace(/[.,]/, '');
    return {
      problem: `Is that ${thousands} or ${formatNumber(value, locale)}? Type the one you mean.`,
    };
  }
  return { value };
}

const plainDigits = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumSignificantDigits: 15,
});

export function formatNumber(value: number, locale: Locale): string {
  return plainDigits.format(value).replace('.', locale.decimalMark);
}

/** One decimal place. A small average is never rounded to 0.0, which would read as "none". */
export function formatAverage(value: number, locale: Locale): string {
  const text = value > 0 && value < 0.05 ? 'Under 0.1' : value.toFixed(1);
  return text.replace('.', locale.decimalMark);
}
