import { screen } from '@testing-library/react-native';
import { buildFixture, buildStoredAttendance } from '../../support/testData';
import { pressButton } from '../../support/userActions';
import { launchStats } from '../stats/support/launchStats';
import { buildResultHistory } from '../stats/support/statsTestData';

const openStamps = async (attendances) => {
  await launchStats(attendances);
  await pressButton(/Arena stamps/);
};

const buildChangwonVisit = (status) =>
  buildStoredAttendance(buildFixture({ homeTeamId: 'lg', status }), { cheeredTeamId: 'lg' });

test('two teams that share an arena share a stamp', async () => {
  await openStamps([]);

  expect(screen.getByText('0 of 9 collected')).toBeVisible();
});

test('a stamp shows the number of visits and the first one', async () => {
  await openStamps(buildResultHistory('WLW'));

  expect(
    screen.getByLabelText('Anyang Jung Kwan Jang Arena, 3 visits, First on Nov 1, 2026'),
  ).toBeVisible();
});

test.each(['live', 'final'])('a %s game between other teams collects a stamp', async (status) => {
  await openStamps([buildChangwonVisit(status)]);

  expect(screen.getByLabelText('Changwon Gymnasium, 1 visit, First on Dec 31, 2026')).toBeVisible();
});

test.each(['scheduled', 'postponed'])('a %s game collects no stamp', async (status) => {
  await openStamps([buildChangwonVisit(status)]);

  expect(screen.getByLabelText('Changwon Gymnasium, Not visited yet')).toBeVisible();
});

test("an arena that is no team's home adds a stamp", async () => {
  const fixture = buildFixture({
    arenaId: 'other-jeju',
    arena: 'Jeju Halla',
    arenaKo: '한라체육관',
  });

  await openStamps([buildStoredAttendance(fixture)]);

  expect(screen.getByText('1 of 10 collected')).toBeVisible();
});

test('a stamp opens the ticket of the first visit', async () => {
  await openStamps(buildResultHistory('WLW'));

  await pressButton(/^Anyang Jung Kwan Jang Arena/);

  expect(await screen.findByText('No. 001')).toBeVisible();
});
