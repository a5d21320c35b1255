import { createHash } from 'node:crypto';

/**
 * Returns a pseudorandom number in [0, 1) that depends only on `keyParts`. Unlike a seeded
 * sequence, it does not depend on how many numbers were generated before.
 */
export const hashToFraction = (...keyParts) =>
  createHash('sha256').update(keyParts.join('/')).digest().readUInt32BE() / 2 ** 32;
