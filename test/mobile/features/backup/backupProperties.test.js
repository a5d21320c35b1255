import fc from 'fast-check';
import { startServer } from '../../support/startServer';
import {
  exportBackup,
  readUserData,
  runRestore,
  snapshotDevice,
  startDevice,
} from './support/backupDevice';
import { deviceDataArbitrary } from './support/deviceDataArbitrary';

const SEED = 20270108;

/** Calls `predicate` with a `source` device, its backup's `bytes`, and other `targetOptions`. */
const assertForGeneratedBackups = async (numRuns, predicate) => {
  const server = await startServer();
  const property = fc.asyncProperty(
    deviceDataArbitrary,
    deviceDataArbitrary,
    async (sourceData, targetData) => {
      const source = await startDevice({ ...sourceData, server });
      const bytes = await exportBackup(source);
      await predicate({ source, bytes, targetOptions: { ...targetData, server } });
    },
  );
  await fc.assert(property, { seed: SEED, numRuns });
};

/** Makes the service call at `failingIndex` reject. Returns a function that counts the calls. */
const injectFailure = ({ services }, failingIndex) => {
  const { database, documentPicker, fileSystem, zipArchive } = services;
  const methods = [database, documentPicker, fileSystem, zipArchive]
    .flatMap(Object.values)
    .filter(jest.isMockFunction);
  let callCount = 0;
  for (const method of methods) {
    const implementation = method.getMockImplementation();
    method.mockImplementation(async (...parameters) => {
      callCount += 1;
      if (callCount - 1 === failingIndex) {
        throw new Error(`injected failure at call ${failingIndex}`);
      }
      return implementation(...parameters);
    });
  }
  return () => callCount;
};

test('backup then restore on an empty device gives equal records, stickers and photo bytes', () =>
  assertForGeneratedBackups(100, async ({ source, bytes }) => {
    const target = await startDevice({ server: source.server });

    await runRestore(target, bytes);

    expect(readUserData(target)).toEqual(readUserData(source));
  }));

test('a second restore changes nothing, whatever the device had before the first', () =>
  assertForGeneratedBackups(100, async ({ bytes, targetOptions }) => {
    const target = await startDevice(targetOptions);
    await runRestore(target, bytes);
    const snapshot = snapshotDevice(target);

    expect(await runRestore(target, bytes)).toEqual({ status: 'unchanged' });
    expect(snapshotDevice(target)).toEqual(snapshot);
  }));

test('merged data survives another backup and restore', () =>
  assertForGeneratedBackups(50, async ({ bytes, targetOptions }) => {
    const merged = await startDevice(targetOptions);
    await runRestore(merged, bytes);
    const target = await startDevice({ server: merged.server });

    await runRestore(target, await exportBackup(merged));

    expect(readUserData(target)).toEqual(readUserData(merged));
  }));

test('a failure at any service call leaves the device either unchanged or fully restored', () =>
  assertForGeneratedBackups(20, async ({ bytes, targetOptions }) => {
    const reference = await startDevice(targetOptions);
    const countCalls = injectFailure(reference, Infinity);
    await runRestore(reference, bytes);
    expect(countCalls()).toBeGreaterThan(10);

    for (let failingIndex = 0; failingIndex < countCalls(); failingIndex += 1) {
      const target = await startDevice(targetOptions);
      const snapshot = snapshotDevice(target);
      const attendanceState = target.store.getState().attendance;
      injectFailure(target, failingIndex);

      const [{ status }] = await Promise.allSettled([runRestore(target, bytes)]);

      if (status === 'rejected') {
        expect(snapshotDevice(target)).toEqual(snapshot);
        expect(target.store.getState().attendance).toBe(attendanceState);
      } else {
        // The failing call was a clean-up after the commit.
        expect(readUserData(target)).toEqual(readUserData(reference));
      }
    }
  }));
