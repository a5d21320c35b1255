import { fireEvent, screen } from '@testing-library/react-native';
import { readStoredCollection } from '../../support/createDevice';
import { launchApp } from '../../support/renderApp';
import { buildFixture } from '../../support/testData';
import { enterText, pressButton, setOnline } from '../../support/userActions';

const launchOnGameDay = (status = 'scheduled') =>
  launchApp({ fixtures: [buildFixture({ date: '2027-01-08', status })] });

test('one tap saves the ticket, offline and signed out', async () => {
  const device = await launchOnGameDay();
  await setOnline(device, false);
  const pressSpy = jest.spyOn(fireEvent, 'press');

  await pressButton("I'm at this game");

  expect(readStoredCollection(device, 'attendance')).toMatchObject([
    { fixtureId: '20270108-jkj-samsung', cheeredTeamId: 'jkj' },
  ]);
  expect(pressSpy).toHaveBeenCalledTimes(1);
});

test('Undo deletes the ticket', async () => {
  const device = await launchOnGameDay();
  await pressButton("I'm at this game");

  await pressButton('Undo');

  expect(readStoredCollection(device, 'attendance')).toEqual([]);
});

test('details can be added to the same ticket later', async () => {
  const device = await launchOnGameDay();
  await pressButton("I'm at this game");

  await pressButton("Add details to today's ticket");
  await enterText('Memo', 'Loud crowd');
  await pressButton('Save');

  expect(readStoredCollection(device, 'attendance')).toMatchObject([{ memo: 'Loud crowd' }]);
});

test('the offer remains after the final buzzer', async () => {
  await launchOnGameDay('final');

  expect(screen.getByRole('button', { name: "I was at today's game" })).toBeVisible();
});

test('a postponed game is not offered', async () => {
  await launchOnGameDay('postponed');

  expect(screen.queryByRole('button', { name: "I'm at this game" })).toBeNull();
});
