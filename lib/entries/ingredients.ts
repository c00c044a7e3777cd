import { distinctByName, matchesSearch, nameKey, tidyName } from '../text/names';

// A comma before a digit is a decimal mark, as in "milk 1,5", when a digit comes before it too.
const SEPARATOR = /(?<!\d),|,(?!\d)|[;\n，、]/;
const MAX_SUGGESTIONS = 6;

export function addIngredients(listed: string[], typed: string): string[] {
  const added = typed.split(SEPARATOR).map(tidyName).filter(Boolean);
  return distinctByName([...listed, ...added], (name) => name);
}

/** Parts what is in the box into the ingredients that are complete and the one still being typed. */
export function splitTyping(typed: string): { complete: string; rest: string } {
  const mayBecomeDecimal = /\d,$/.test(typed);
  if (mayBecomeDecimal) return { complete: '', rest: typed };
  const parts = typed.split(SEPARATOR);
  return { complete: parts.slice(0, -1).join(';'), rest: parts[parts.length - 1].trimStart() };
}

export function suggestIngredients(known: string[], listed: string[], typed: string): string[] {
  const listedKeys = new Set(listed.map(nameKey));
  return known
    .filter((name) => !listedKeys.has(nameKey(name)) && matchesSearch(name, typed))
    .slice(0, MAX_SUGGESTIONS);
}
