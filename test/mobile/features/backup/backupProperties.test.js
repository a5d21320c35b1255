import fc from 'fast-check';
import { runWithEachFault, runWithoutFault } from '../../faults/support/runWithEachFault';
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
    const flow = {
      prepareDevice: () => startDevice(targetOptions),
      runFlow: (device) => runRestore(device, bytes),
    };
    const oldSnapshot = snapshotDevice(await flow.prepareDevice());
    const restoredData = readUserData((await runWithoutFault(flow)).device);

    for (const { device, isAcknowledged } of await runWithEachFault(flow, 'failure')) {
      if (isAcknowledged) {
        expect(readUserData(device)).toEqual(restoredData);
      } else {
        expect(snapshotDevice(device)).toEqual(oldSnapshot);
      }
    }
  }));
