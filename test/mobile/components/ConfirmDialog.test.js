import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/renderApp';
import { buildFixture, buildStoredAttendance } from '../support/testData';
import { launchTicket } from '../support/ticketActions';
import { openTicket, pressButton } from '../support/userActions';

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

test('pressing the backdrop closes a dialog', async () => {
  await launchTicket();
  await pressButton('Delete');

  await pressButton('Close');

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('the backdrop has a Korean label in the Korean app', async () => {
  await launchApp({
    settings: { language: 'ko' },
    attendances: [buildStoredAttendance(buildFixture())],
  });
  await openTicket(/12월 31일/);

  await pressButton('삭제');

  expect(screen.getByRole('button', { name: '닫기' })).toBeOnTheScreen();
});
