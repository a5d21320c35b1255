import {
  createClosedDevice,
  buildFinalGame,
  buildLiveGame,
  readResultTitles,
} from '../support/liveGame';
import { startRuntime } from '../support/startRuntime';
import { buildStoredAttendance } from '../support/testData';
import { FAULTS, runWithEachFault } from './support/runWithEachFault';

const createDeviceAfterGame = async () => {
  const device = await createClosedDevice({
    attendances: [buildStoredAttendance(buildLiveGame())],
  });
  device.server.setFixtures([buildFinalGame()]);
  return device;
};

const runBackgroundRefresh = ({ services }) => services.backgroundRefresh.runTask();

const pushResult = ({ services }) => services.pushGateway.emitFixture(buildFinalGame());

describe.each(FAULTS)('after a %s at any operation', (fault) => {
  describe.each([
    ['a pushed result', pushResult],
    ['a background refresh', runBackgroundRefresh],
  ])('of %s, and the next background refresh,', (title, runFlow) => {
    let runs;

    beforeEach(async () => {
      runs = await runWithEachFault({ prepareDevice: createDeviceAfterGame, runFlow }, fault);
      for (const { device } of runs) {
        await startRuntime(device);
        await runBackgroundRefresh(device);
      }
    });

    test('the server has the win', () => {
      for (const { operation, device } of runs) {
        expect([operation, device.user.profile.wins]).toEqual([operation, 1]);
      }
    });

    test('the result was notified once', () => {
      for (const { operation, device } of runs) {
        expect([operation, readResultTitles(device).length]).toEqual([operation, 1]);
      }
    });
  });
});
