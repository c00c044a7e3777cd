import { distinctByName, nameKey, searchFor, tidyName } from '../text/names';

// A comma between two digits is a decimal mark, as in "milk 1,5".
const SEPARATOR = /(?<!\d),|,(?!\d)|[;\n，、]/;
const MAX_SUGGESTIONS = 6;

export function addIngredients(listed: string[], typed: string): string[] {
  const added = typed.split(SEPARATOR).map(tidyName).filter(Boolean);
  return distinctByName([...listed, ...added], (name) => name);
}

/** True once a separator is typed or pasted. "milk 1," waits, since a digit may follow. */
export function isReadyForChips(typed: string): boolean {
  return SEPARATOR.test(typed) && !/\d,$/.test(typed);
}

export function suggestIngredients(known: string[], listed: string[], typed: string): string[] {
  const listedKeys = new Set(listed.map(nameKey));
  return known
    .filter(searchFor(typed))
    .filter((name) => !listedKeys.has(nameKey(name)))
    .slice(0, MAX_SUGGESTIONS);
}
