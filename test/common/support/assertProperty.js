import fc from 'fast-check';

export const PROPERTY_SEED = 20261231;

/** Takes the arguments of `fc.property`. The seed is fixed, so that every run checks the same cases. */
export const assertProperty = (...propertyArguments) =>
  fc.assert(fc.property(...propertyArguments), { seed: PROPERTY_SEED, numRuns: 500 });
