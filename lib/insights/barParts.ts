import type { State, Tally } from './reading';

const MOST_DRAWN_SINGLY = 12;
const GAP = 3;
/** One window in a thousand must still be seen. */
const MIN_WIDTH = 5;

export type BarPart = { state: State; x: number; width: number };

type Share = { state: State; count: number };

/** One part for each window, or, when there are many, one for each state, in proportion. */
export function tallyParts({ present, recorded, total }: Tally, width: number): BarPart[] {
  const shares: Share[] = [
    { state: 'present', count: present },
    { state: 'noneLogged', count: recorded - present },
    { state: 'notRecorded', count: total - recorded },
  ];
  if (total > MOST_DRAWN_SINGLY) {
    return layOut(
      shares.filter((share) => share.count > 0),
      total,
      width,
    );
  }
  return evenParts(
    shares.flatMap(({ state, count }) => Array<State>(count).fill(state)),
    width,
  );
}

export function evenParts(states: State[], width: number): BarPart[] {
  return layOut(
    states.map((state) => ({ state, count: 1 })),
    states.length,
    width,
  );
}

function layOut(shares: Share[], total: number, width: number): BarPart[] {
  const toShareOut = width - shares.length * (MIN_WIDTH + GAP) + GAP;
  const parts: BarPart[] = [];
  let x = 0;
  for (const { state, count } of shares) {
    const partWidth = MIN_WIDTH + (toShareOut * count) / total;
    parts.push({ state, x, width: partWidth });
    x += partWidth + GAP;
  }
  return parts;
}
