/**
 * For work whose failure must not fail what the caregiver just did, such as tidying a file after a
 * save that succeeded. The failure goes to the phone's own log.
 */
export async function bestEffort(work: Promise<unknown>): Promise<void> {
  try {
    await work;
  } catch (error) {
    console.warn(error);
  }
}
