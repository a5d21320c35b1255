import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  buildFinalGame,
  buildLiveGame,
  launchGameDay,
  pushFixture,
  toDateTime,
} from '../../support/liveGame';
import { pressButton } from '../../support/userActions';

const readCardLabel = () => screen.getByLabelText(/^Live score ·/).props['aria-label'];

test.each([
  ['a new score', { homeScore: 57, gameClock: '03:40' }, '57–50 · Q3 · 03:40'],
  ['the second overtime', { quarter: 6 }, '54–50 · OT2 · 04:12'],
  ['a report without a clock', { gameClock: null }, '54–50 · Q3'],
  ['a report without a quarter', { quarter: null, gameClock: null }, '54–50 · Live'],
])('the card shows %s', async (title, overrides, expectedText) => {
  const device = await launchGameDay();

  await pushFixture(device, buildLiveGame(overrides));

  expect(readCardLabel()).toBe(`Live score · Jung Kwan Jang vs Samsung, ${expectedText}`);
});

test('the card replaces the countdown to the same game', async () => {
  await launchGameDay();

  expect(screen.getByText('LIVE')).toBeOnTheScreen();
  expect(screen.queryByText('D-DAY')).not.toBeOnTheScreen();
});

test('the final buzzer removes the card', async () => {
  await pushFixture(await launchGameDay(), buildFinalGame());

  expect(screen.queryByText('LIVE')).not.toBeOnTheScreen();
});

test("with Live score off, my team's live game leads to the switch", async () => {
  await launchGameDay({ settings: { liveOn: false } });

  await pressButton(/^Your team is playing now/);

  expect(await screen.findByLabelText('Live score')).toBeOnTheScreen();
});

describe('the stale mark', () => {
  test('9 minutes of silence are not stale', async () => {
    await advanceClock(await launchGameDay(), '20:19');

    expect(screen.queryByText('stale')).not.toBeOnTheScreen();
  });

  test('10 minutes of silence show the last score as stale', async () => {
    await advanceClock(await launchGameDay(), '20:20');

    expect(screen.getByText('stale')).toBeOnTheScreen();
    expect(screen.getByText('Last update 20:10')).toBeOnTheScreen();
    expect(screen.getByText('54')).toBeOnTheScreen();
  });

  test('a 15-minute half-time is not stale', async () => {
    const halfTime = { quarter: 2, gameClock: '00:00' };
    const device = await launchGameDay({ fixtures: [buildLiveGame(halfTime)] });

    for (const time of ['20:15', '20:20', '20:25']) {
      await advanceClock(device, time);
      expect(screen.queryByText('stale')).not.toBeOnTheScreen();
      await pushFixture(device, buildLiveGame({ ...halfTime, time }));
    }

    expect(device.services.lockScreen.shownContent.staleAt).toBe(Date.parse(toDateTime('20:35')));
  });

  test('a new report removes the mark', async () => {
    const device = await launchGameDay();
    await advanceClock(device, '20:20');

    await pushFixture(device, buildLiveGame({ time: '20:20' }));

    expect(screen.queryByText('stale')).not.toBeOnTheScreen();
  });

  test('a stale score is requested over HTTP', async () => {
    const device = await launchGameDay();
    device.server.setFixtures([buildLiveGame({ time: '20:20', homeScore: 71 })]);

    await advanceClock(device, '20:20');

    expect(screen.getByText('71')).toBeOnTheScreen();
  });
});
