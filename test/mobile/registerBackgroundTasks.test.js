import { readStoredCollection } from './support/createDevice';
import { readWidgetEntry } from './support/gameDay';
import {
  buildFinalGame,
  buildScheduledGame,
  createClosedDevice,
  readResultTitles,
  toDateTime,
} from './support/liveGame';
import { buildStoredAttendance } from './support/testData';

/** A closed app with a pending record, whose game the backend now has as a win. */
const createDeviceAfterWin = async () => {
  const device = await createClosedDevice({
    fixtures: [buildScheduledGame()],
    attendances: [buildStoredAttendance(buildScheduledGame())],
    time: '12:00',
  });
  device.server.setFixtures([buildFinalGame(), buildScheduledGame({ date: '2027-01-10' })]);
  device.services.clock.setNow(toDateTime('23:00'));
  return device;
};

describe.each(['backgroundRefresh', 'widget'])('before the %s task finishes', (serviceName) => {
  let device;

  beforeEach(async () => {
    device = await createDeviceAfterWin();
    await device.services[serviceName].runTask();
  });

  test('the record has its result', () => {
    expect(readStoredCollection(device, 'attendance')[0].fixture.status).toBe('final');
  });

  test('the totals are uploaded', () => {
    expect(device.user.profile).toEqual({ nickname: 'Ara', wins: 1, losses: 0 });
  });

  test('the widget shows "WIN!"', () => {
    expect(readWidgetEntry(device).headline).toBe('WIN!');
  });

  test('the missed result is notified', () => {
    expect(readResultTitles(device)).toEqual(['Jung Kwan Jang won!']);
  });

  test('the next tip-off trigger is set', () => {
    expect(device.services.lockScreen.scheduledContent.fixtureId).toBe('20270110-jkj-samsung');
  });

  test('no socket is opened', () => {
    expect(device.services.pushGateway.connect).not.toHaveBeenCalled();
  });
});

test('a background refresh without a connection finishes and keeps the record', async () => {
  const device = await createDeviceAfterWin();
  device.server.setReachable(false);

  await device.services.backgroundRefresh.runTask();

  expect(readStoredCollection(device, 'attendance')[0].fixture.status).toBe('scheduled');
});
