import { screen } from '@testing-library/react-native';
import { launchTicket } from '../support/ticketActions';
import { pressButton } from '../support/userActions';

test('an open dialog hides the screen behind it from screen readers', async () => {
  await launchTicket();

  await pressButton('Delete');

  expect(screen.queryByRole('button', { name: 'Decorate' })).toBeNull();
});

test('closing a dialog exposes the screen to screen readers again', async () => {
  await launchTicket();
  await pressButton('Delete');

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Decorate' })).toBeOnTheScreen();
});

test('the backdrop, labelled with the translation of Close, cancels a dialog', async () => {
  await launchTicket();
  await pressButton('Delete');

  await pressButton('Close');

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});
