import { selectDesiredProfile } from '../../../mobile/src/features/ranking/profileSelectors';
import { refreshRanking } from '../../../mobile/src/features/ranking/rankingThunks';
import { readPhotoTexts } from '../features/backup/support/backupDevice';
import { openRuntime, startRuntime } from '../support/startRuntime';
import { readStateAfterRestart } from './support/deviceState';
import { BACKUP_FLOW, PHOTO_FLOWS, PROFILE_FLOWS, WRITE_FLOWS } from './support/flows';
import { FAULTS, runWithEachFault, runWithoutFault } from './support/runWithEachFault';

// Each comparison includes `operation`, so that a failure names the operation.
describe.each(FAULTS)('after a %s at any operation', (fault) => {
  test.each(Object.entries(WRITE_FLOWS))(
    '%s is stored whole if it was acknowledged, and otherwise not at all',
    async (title, flow) => {
      const oldState = await readStateAfterRestart(await flow.prepareDevice());
      const newState = await readStateAfterRestart((await runWithoutFault(flow)).device);
      expect(newState).not.toEqual(oldState);

      for (const { operation, device, isAcknowledged } of await runWithEachFault(flow, fault)) {
        expect([operation, await readStateAfterRestart(device)]).toEqual([
          operation,
          isAcknowledged ? newState : oldState,
        ]);
      }
    },
  );

  test.each(Object.entries(PHOTO_FLOWS))(
    "%s leaves exactly the tickets' photos after the next open",
    async (title, flow) => {
      for (const { operation, device } of await runWithEachFault(flow, fault)) {
        await openRuntime(device);

        const { tickets } = await readStateAfterRestart(device);
        const ticketPhotos = tickets.flatMap(({ photoContents }) => photoContents ?? []);
        const storedPhotos = await readPhotoTexts(device);
        expect([operation, storedPhotos.sort()]).toEqual([operation, ticketPhotos.sort()]);
      }
    },
  );

  test.each(Object.entries(PROFILE_FLOWS))(
    "%s leaves the server with the phone's profile after the next refresh",
    async (title, flow) => {
      for (const { operation, device } of await runWithEachFault(flow, fault)) {
        const store = await startRuntime(device);

        await store.dispatch(refreshRanking());

        expect([operation, device.user.profile]).toEqual([
          operation,
          selectDesiredProfile(store.getState()),
        ]);
      }
    },
  );

  test('saving a backup changes no record or photo', async () => {
    const oldState = await readStateAfterRestart(await BACKUP_FLOW.prepareDevice());

    for (const { operation, device } of await runWithEachFault(BACKUP_FLOW, fault)) {
      expect([operation, await readStateAfterRestart(device)]).toEqual([operation, oldState]);
    }
  });

  test.each([
    ['saving a backup', BACKUP_FLOW],
    ['restoring a backup', PHOTO_FLOWS['restoring a backup']],
  ])('%s leaves no temporary file after the next open', async (title, flow) => {
    for (const { operation, device } of await runWithEachFault(flow, fault)) {
      await openRuntime(device);

      expect([operation, device.services.fileSystem.listPaths('/caches')]).toEqual([operation, []]);
    }
  });
});
