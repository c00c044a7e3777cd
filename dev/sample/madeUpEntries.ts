import type { EntryContent, Payloads, SupplementItem } from '../../lib/entries/entry';
import type { LoggedTime } from '../../lib/time/loggedTime';
import type { Dice } from './dice';

type Dish = Omit<Payloads['meal'], 'photoFile'>;

const BREAKFASTS: Dish[] = [
  { name: 'Porridge', ingredients: ['Oats', 'Milk', 'Banana'] },
  { name: 'Toast and egg', ingredients: ['Bread', 'Egg'] },
  { name: 'Cereal', ingredients: ['Corn flakes', 'Milk'] },
  { name: 'Fruit plate', ingredients: ['Apple', 'Banana', 'Berries'] },
];

const DISHES: Dish[] = [
  { name: 'School lunch', ingredients: [] },
  { name: 'Chicken and rice', ingredients: ['Rice', 'Chicken', 'Peas'] },
  { name: 'Pasta', ingredients: ['Pasta', 'Tomato', 'Cheese'] },
  { name: 'Fish sticks', ingredients: ['Fish', 'Potato', 'Peas'] },
  { name: 'Lentil soup', ingredients: ['Lentils', 'Carrot'] },
];

const SUPPLEMENTS: SupplementItem[] = [
  { name: 'Vitamin D', dose: 400, unit: 'IU' },
  { name: 'Fish oil', dose: 2.5, unit: 'ml' },
  { name: 'Multivitamin', dose: 0.5, unit: 'tablet' },
];

export function breakfast(occurredAt: LoggedTime, dice: Dice): EntryContent {
  return meal(occurredAt, dice, BREAKFASTS);
}

export function meal(occurredAt: LoggedTime, dice: Dice, dishes: Dish[] = DISHES): EntryContent {
  const note = dice.chance(0.05) ? 'Ate about half' : null;
  return { type: 'meal', occurredAt, note, payload: { ...dice.pick(dishes), photoFile: null } };
}

/** Three of 200 numbered ingredients, to give the analyses as many names as a real kitchen has. */
export function snack(occurredAt: LoggedTime, dice: Dice): EntryContent {
  const ingredients = [dice.between(1, 20), dice.between(21, 80), dice.between(81, 200)].map(
    (number) => `Ingredient ${number}`,
  );
  return meal(occurredAt, dice, [{ name: 'Snack', ingredients }]);
}

export function supplement(occurredAt: LoggedTime, dice: Dice): EntryContent {
  const items = dice.chance(0.3) ? SUPPLEMENTS.slice(0, 2) : [dice.pick(SUPPLEMENTS)];
  return { type: 'supplement', occurredAt, note: null, payload: { items } };
}

export function episode(occurredAt: LoggedTime, dice: Dice): EntryContent {
  const payload: Payloads['behavior'] = {
    kind: 'challenging',
    intensity: dice.pick([null, 2, 3, 3, 4, 4, 5]),
    context: dice.pick([null, 'Leaving the park', 'Loud store', 'Tablet turned off', 'Homework']),
    tried: dice.pick([null, 'Quiet corner', 'Headphones', 'Five-minute warning']),
    outcome: dice.pick([null, 'Settled in ten minutes', 'Took a while']),
  };
  return { type: 'behavior', occurredAt, note: null, payload };
}

export function positiveMoment(occurredAt: LoggedTime, dice: Dice): EntryContent {
  const context = dice.pick(['Shared the swing', 'Asked for a break', 'Tried a new food', null]);
  return {
    type: 'behavior',
    occurredAt,
    note: null,
    payload: { kind: 'positive', intensity: null, context, tried: null, outcome: null },
  };
}

export function activity(occurredAt: LoggedTime, dice: Dice): EntryContent {
  const payload: Payloads['activity'] = {
    name: dice.pick(['Swimming', 'Playground', 'Speech session', 'Drawing']),
    durationMin: dice.pick([20, 30, 45, 60]),
    participation: dice.pick(['full', 'full', 'partial', 'none']),
    rating: dice.pick([null, 3, 4, 5]),
    howItWent: null,
  };
  return { type: 'activity', occurredAt, note: null, payload };
}

export function bowelMovement(occurredAt: LoggedTime, dice: Dice): EntryContent {
  const payload: Payloads['bowel'] = {
    bristol: dice.pick([1, 2, 3, 3, 4, 4, 4, 5, 6]),
    color: dice.pick(['brown', 'brown', 'brown', 'yellow']),
    observations: null,
  };
  return { type: 'bowel', occurredAt, note: null, payload };
}

export function sleep(
  bedtime: LoggedTime,
  wakeTime: LoggedTime,
  details: Partial<Payloads['sleep']> = {},
): EntryContent {
  const payload = {
    bedtime,
    wakeTime,
    nightWakes: [],
    isNap: false,
    sleptThrough: false,
    observation: null,
    ...details,
  };
  return { type: 'sleep', occurredAt: bedtime, note: null, payload };
}
