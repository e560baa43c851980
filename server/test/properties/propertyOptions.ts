/** The seed is fixed, so that every run generates the same values. */
export const propertyOptions = { seed: 20_210_801, numRuns: 500 };
