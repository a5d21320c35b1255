import { screen } from '@testing-library/react-native';
import { readStoredCollection } from '../../support/createDevice';
import { launchApp } from '../../support/renderApp';
import { buildAttendanceHistory } from '../../support/testData';
import { enterText, pressButton } from '../../support/userActions';

const launchTagEdit = async () => {
  const device = await launchApp({
    attendances: buildAttendanceHistory([
      { companionIds: ['Mena'] },
      { companionIds: ['Mena', 'Mina'] },
    ]),
  });
  await pressButton('Settings');
  await pressButton(/Companions and food/);
  await pressButton(/Mena/);
  return device;
};

const readCompanionIds = (device) =>
  readStoredCollection(device, 'attendance').map(({ companionIds }) => companionIds);

const readCompanionNames = (device) =>
  readStoredCollection(device, 'companion').map(({ name }) => name);

test('a renamed companion keeps its games', async () => {
  await launchTagEdit();

  await enterText('Name', 'Jun');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Jun/ })).toHaveTextContent(/2 games/);
});

test('a blank name is refused', async () => {
  const device = await launchTagEdit();

  await enterText('Name', '  ');
  await pressButton('Save');

  expect(screen.getByText('Use 1 to 20 characters.')).toBeVisible();
  expect(readCompanionNames(device)).toEqual(['Mena', 'Mina']);
});

test('merging lists the remaining companion once on each record', async () => {
  const device = await launchTagEdit();

  await pressButton('Mina');
  await pressButton('Merge');

  expect(readCompanionIds(device)).toEqual([['Mina'], ['Mina']]);
  expect(readCompanionNames(device)).toEqual(['Mina']);
});

test('renaming to an existing name offers to merge', async () => {
  await launchTagEdit();

  await enterText('Name', 'MINA');
  await pressButton('Save');

  expect(screen.getByText('Merge into “Mina”?')).toBeOnTheScreen();
});

test('deleting a companion keeps its records', async () => {
  const device = await launchTagEdit();

  await pressButton('Delete');
  await pressButton('Delete name');

  expect(readCompanionIds(device)).toEqual([[], ['Mina']]);
});

test('a failed merge changes nothing', async () => {
  const device = await launchTagEdit();
  await pressButton('Mina');
  device.services.database.setMany.mockRejectedValueOnce(new Error('disk full'));

  await pressButton('Merge');

  expect(readCompanionIds(device)).toEqual([['Mena'], ['Mena', 'Mina']]);
  expect(readCompanionNames(device)).toEqual(['Mena', 'Mina']);
});
