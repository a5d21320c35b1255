import { screen } from '@testing-library/react-native';
import { launchApp } from '../../support/renderApp';
import { buildFixture, buildStoredAttendance, HOME_LOSS } from '../../support/testData';
import { enterText, openTab, pressButton, pressControl } from '../../support/userActions';

const ATTENDANCES = [
  buildStoredAttendance(buildFixture({ date: '2026-11-01', homeTeamId: 'db', awayTeamId: 'jkj' })),
  buildStoredAttendance(buildFixture({ date: '2026-12-31' }), {
    companionIds: ['Mina'],
    foodIds: ['떡볶이'],
  }),
  buildStoredAttendance(buildFixture({ date: '2026-02-03', ...HOME_LOSS }), {
    companionIds: ['Mina'],
    memo: 'Overtime (again)',
  }),
];

const launchRecords = async (attendances = ATTENDANCES) => {
  await launchApp({ attendances });
  await openTab('Records');
};

const applyFilter = async (optionName) => {
  await pressButton('Filters');
  await pressControl('radio', optionName);
  await pressButton('Done');
};

const getRowDates = () => screen.getAllByText(/^\d+\.\d+$/).map((text) => text.props.children);

test('Records is newest first by tip-off', async () => {
  await launchRecords();

  expect(getRowDates()).toEqual(['12.31', '11.1', '2.3']);
});

test('the result filter keeps losses', async () => {
  await launchRecords();

  await openTab('Losses 2');

  expect(getRowDates()).toEqual(['11.1', '2.3']);
});

test('the season filter keeps that season', async () => {
  await launchRecords();

  await applyFilter('2025-26');

  expect(getRowDates()).toEqual(['2.3']);
});

test('the arena filter keeps that arena', async () => {
  await launchRecords();

  await applyFilter('Wonju DB Promy Arena');

  expect(getRowDates()).toEqual(['11.1']);
});

test('filters that match nothing can be cleared', async () => {
  await launchRecords();
  await applyFilter('2025-26');
  await openTab('Wins 0');

  await pressButton('Clear filters');

  expect(getRowDates()).toEqual(['12.31', '11.1', '2.3']);
});

test('empty Records offers Add game', async () => {
  await launchRecords([]);

  expect(screen.getByText('No games logged yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add game' })).toBeVisible();
});

test.each([
  ['an opponent', 'promy', ['11.1']],
  ['an opponent in the other language', '삼성', ['12.31', '2.3']],
  ['a companion', 'MINA ', ['12.31', '2.3']],
  ['a food in decomposed Hangul', '떡볶이'.normalize('NFD'), ['12.31']],
  ['a memo, taking punctuation literally', '(again', ['2.3']],
  ['every word of the query', 'mina overtime', ['2.3']],
])('search matches %s', async (_, query, expectedDates) => {
  await launchRecords();

  await enterText('Search tickets', query);

  expect(getRowDates()).toEqual(expectedDates);
});

test('Records has no search field before the first ticket', async () => {
  await launchApp();

  await openTab('Records');

  expect(screen.queryByLabelText('Search tickets')).toBeNull();
});
