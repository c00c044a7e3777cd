export type Dice = {
  chance: (probability: number) => boolean;
  between: (lowest: number, highest: number) => number;
  pick: <Item>(items: readonly Item[]) => Item;
};

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** The Park–Miller generator: the same seed always makes the same log. */
export function createDice(seed: number): Dice {
  let state = seed;

  function roll(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    chance: (probability) => roll() < probability,
    between: (lowest, highest) => lowest + Math.floor(roll() * (highest - lowest + 1)),
    pick: (items) => items[Math.floor(roll() * items.length)],
  };
}
