export type Queue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs work one piece at a time, in the order it was asked for. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    // The caller gets the failure through `result`; the queue itself carries on.
    last = result.catch(() => undefined);
    return result;
  };
}
