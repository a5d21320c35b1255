import { after, afterEach } from 'node:test';
import { startHarness } from './startHarness.js';

/** Starts one harness for a test file. An uncaught page error fails the test that caused it. */
export const registerHarness = async (options) => {
  const harness = await startHarness(options);
  afterEach(() => harness.closePages());
  after(() => harness.stop());
  return harness;
};
