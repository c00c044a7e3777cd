/** A write that trying again cannot mend. Its message is shown to the caregiver. */
export class Refusal extends Error {}
