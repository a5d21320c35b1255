import fc from 'fast-check';

const SEED = 20261231;

/** Takes the arguments of `fc.property`. The seed is fixed, so that every run checks the same cases. */
export const assertProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: SEED, numRuns: 500 });
