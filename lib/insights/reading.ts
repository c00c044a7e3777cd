/**
 * The answer to one question about one stretch of time. Only the first two have a value, so code
 * cannot add up or draw a gap as a 0 without the compiler objecting.
 */
export type Reading =
  /** An entry shows it. */
  | { state: 'present'; value: number }
  /** At least one entry could have shown it, and none does. This speaks of the log, not the child. */
  | { state: 'noneLogged'; value: 0 }
  /** No entry could have shown it. */
  | { state: 'notRecorded' };

export type State = Reading['state'];

/** How many stretches were present, and how many recorded (present or none logged), out of all. */
export type Tally = { present: number; recorded: number; total: number };

/** Present wins over none logged. */
export function stateOf({ present, recorded }: Omit<Tally, 'total'>): State {
  if (present > 0) return 'present';
  return recorded > 0 ? 'noneLogged' : 'notRecorded';
}

export function recordedValues(readings: Reading[]): number[] {
  return readings.flatMap((reading) => (reading.state === 'notRecorded' ? [] : [reading.value]));
}

/** A mean never travels without its base. */
export type Average = { mean: number; recordedDays: number; noneLoggedDays: number };

/** With no recorded day there is no average, not a 0. */
export function averageOf(readings: Reading[]): Average | null {
  const values = recordedValues(readings);
  if (values.length === 0) return null;
  return {
    mean: mean(values),
    recordedDays: values.length,
    noneLoggedDays: readings.filter((reading) => reading.state === 'noneLogged').length,
  };
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: number[]): number {
  return sum(values) / values.length;
}
