import { screen } from '@testing-library/react-native';
import { launchApp } from '../../support/renderApp';
import { buildFixture, buildStoredAttendance } from '../../support/testData';
import { enterText, openTab, pressButton } from '../../support/userActions';

const launchCalendar = async () => {
  await launchApp({
    fixtures: [
      buildFixture({ date: '2027-01-03', awayTeamId: 'lg' }),
      buildFixture({ date: '2027-01-10', awayTeamId: 'db', status: 'scheduled' }),
    ],
    attendances: [buildStoredAttendance()],
  });
  await openTab('Records');
  await pressButton('Calendar');
};

test('an upcoming my-team game shows its tip-off', async () => {
  await launchCalendar();

  expect(screen.getByRole('button', { name: 'Sun, Jan 10, DB, 19:00' })).toBeVisible();
});

test('a logged day shows its result and opens its ticket', async () => {
  await launchCalendar();

  await pressButton('Previous month');
  await pressButton('Thu, Dec 31, Samsung, WIN');

  expect(screen.getByText('No. 001')).toBeVisible();
});

test('an unlogged game opens its form', async () => {
  await launchCalendar();

  await pressButton('Sun, Jan 3, LG, + Log');

  expect(screen.getByRole('radio', { name: 'Changwon LG Sakers' })).toBeVisible();
});

test('a month of an earlier season fetches its games', async () => {
  await launchApp({
    fixtures: [buildFixture(), buildFixture({ date: '2013-02-01', awayTeamId: 'lg' })],
  });
  await openTab('Records');
  await pressButton('Calendar');

  await pressButton('January 2027');
  await enterText('Calendar date', '2013-02-15');

  expect(await screen.findByRole('button', { name: 'Fri, Feb 1, LG, + Log' })).toBeVisible();
});
