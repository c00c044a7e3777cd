export function tidyName(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

/** Two names are the same thing when their keys are equal: "Milk" and " MILK ". */
export function nameKey(name: string): string {
  return tidyName(name.normalize('NFKC').toLowerCase());
}

/** Keeps the first item of each name. */
export function distinctByName<Item>(items: Item[], nameOf: (item: Item) => string): Item[] {
  const firstByKey = new Map<string, Item>();
  for (const item of items) {
    const key = nameKey(nameOf(item));
    if (!firstByKey.has(key)) firstByKey.set(key, item);
  }
  return [...firstByKey.values()];
}

export function searchFor(typed: string): (name: string) => boolean {
  const wanted = nameKey(typed);
  return (name) => nameKey(name).includes(wanted);
}

export const compareNames: (first: string, second: string) => number = new Intl.Collator('en')
  .compare;
