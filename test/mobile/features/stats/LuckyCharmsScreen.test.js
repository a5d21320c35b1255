import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../support/userActions';
import { launchStats } from './support/launchStats';
import { buildResultHistory } from './support/statsTestData';

const readRows = () => screen.getAllByLabelText(/%, /).map((row) => row.props['aria-label']);

test('a charm opens its table, with candidates under three games last', async () => {
  await launchStats([
    ...buildResultHistory('WWWL', { companionIds: ['Mina'] }),
    ...buildResultHistory('WLLLL', { companionIds: ['Jun'], firstDate: '2026-11-10' }),
    ...buildResultHistory('W', { companionIds: ['Sora'], firstDate: '2026-11-20' }),
  ]);

  await pressButton('Lucky companion: Mina, 3–1');

  expect(readRows()).toEqual([
    'Mina, 3–1, 75.0%, +25.0 pts · Lucky companion',
    'Jun, 1–4, 20.0%, −30.0 pts',
    'Sora, 1–0, 100.0%, Needs 2 more games',
  ]);
});

test('the tables open when no charm qualifies', async () => {
  await launchStats(buildResultHistory('WWL', { foodIds: ['beer'] }));

  await pressButton('See all');

  expect(readRows()).toEqual(['beer, 2–1, 66.7%, 0.0 pts']);
});

test('an empty table says how to fill it', async () => {
  await launchStats(buildResultHistory('WWL'));
  await pressButton('See all');

  await openTab('Companions 0');

  expect(screen.getByText('Edit a ticket to add who you went with.')).toBeVisible();
});
