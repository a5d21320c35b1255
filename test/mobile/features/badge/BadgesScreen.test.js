import { screen } from '@testing-library/react-native';
import { buildFixture, buildStoredAttendance } from '../../support/testData';
import { pressButton, pressControl } from '../../support/userActions';
import { launchStats } from '../stats/support/launchStats';
import { buildResultHistory } from '../stats/support/statsTestData';

const OTHER_TEAM_WIN = buildStoredAttendance(buildFixture({ homeTeamId: 'lg' }), {
  cheeredTeamId: 'lg',
});

const openBadges = async (attendances) => {
  await launchStats(attendances);
  await pressButton(/Badges/);
};

test('a game cheering for another team earns an attendance badge', async () => {
  await openBadges([OTHER_TEAM_WIN]);

  expect(
    screen.getByLabelText('First ticket, Go to your first game, Earned Dec 31, 2026'),
  ).toBeVisible();
});

test("another team's win does not advance a winning badge", async () => {
  await openBadges([OTHER_TEAM_WIN]);

  expect(screen.getByLabelText('Victory fairy, See 10 wins, 0 of 10')).toBeVisible();
});

test.each(['scheduled', 'postponed'])('a %s game earns no badge', async (status) => {
  await openBadges([buildStoredAttendance(buildFixture({ status }))]);

  expect(screen.getByText('0 of 12 earned')).toBeVisible();
});

test("a season's badges count only that season", async () => {
  await launchStats([
    ...buildResultHistory('LLL', { firstDate: '2025-11-01' }),
    ...buildResultHistory('WW'),
  ]);
  await pressControl('radio', '2025-26');

  await pressButton(/Badges/);

  expect(screen.getByLabelText('Regular, Go to 10 games, 3 of 10')).toBeVisible();
});

test('an earned badge opens the ticket that earned it', async () => {
  await openBadges(buildResultHistory('LWWWWWW'));

  await pressButton(/^On fire/);

  expect(await screen.findByText('No. 006')).toBeVisible();
});
