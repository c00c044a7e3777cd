import { distinctByName } from '../text/names';
import type { Entry } from './entry';
import { entryTitle } from './entryWords';

/** Chips and suggestions come from this many of the child's latest entries of a type. */
export const RECENT_ENTRY_COUNT = 200;
const MAX_REPEAT_CHOICES = 6;

/** The latest entry of each name, given entries that are newest first. */
export function repeatChoices<Recent extends Entry>(recent: Recent[]): Recent[] {
  return distinctByName(recent, entryTitle).slice(0, MAX_REPEAT_CHOICES);
}

export function knownIngredients(recent: Entry<'meal'>[]): string[] {
  return distinctByName(
    recent.flatMap((meal) => meal.payload.ingredients),
    (name) => name,
  );
}
