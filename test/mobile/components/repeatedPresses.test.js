import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../support/renderApp';
import { buildFixture, buildStoredAttendance } from '../support/testData';
import {
  enterText,
  openNewForm,
  openTab,
  openTicket,
  pressButton,
  pressControl,
} from '../support/userActions';

/** Both presses arrive before the next render. */
const pressButtonTwice = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(() => Promise.all([fireEvent.press(button), fireEvent.press(button)]));
};

test('two presses on Back close one screen', async () => {
  await launchApp();
  await pressButton('Settings');
  await pressButton(/Privacy/);

  await pressButtonTwice('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('two presses on Add a photo open one picker', async () => {
  const { services } = await launchApp({ fixtures: [buildFixture()] });
  await openNewForm();

  await pressButtonTwice('Add a photo');

  expect(services.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
});

test('two presses on Save write a renamed companion once', async () => {
  const { services } = await launchApp({
    attendances: [buildStoredAttendance(buildFixture(), { companionIds: ['Mina'] })],
  });
  await pressButton('Settings');
  await pressButton(/Companions and food/);
  await pressButton(/Mina/);
  await enterText('Name', 'Jun');

  await pressButtonTwice('Save');

  const { calls } = services.database.setMany.mock;
  expect(calls.filter(([entries]) => 'companion:Mina' in entries)).toHaveLength(1);
});

test('two presses on Save in bulk entry create one ticket', async () => {
  await launchApp({ fixtures: [buildFixture()] });
  await pressButton('Add several games');
  await pressControl('checkbox', 'All home games');

  await pressButtonTwice('Save 1 game');

  expect(screen.getByRole('tab', { name: 'All 1' })).toBeVisible();
});

test('a delete that ends after Back leaves the previous screen open', async () => {
  const { services } = await launchApp({ attendances: [buildStoredAttendance()] });
  let resolveRemoval;
  services.database.removeMany.mockReturnValueOnce(
    new Promise((resolve) => {
      resolveRemoval = resolve;
    }),
  );
  await openTab('Records');
  await pressButton('Calendar');
  await pressButton('Previous month');
  await openTicket();
  await pressButton('Delete');
  const confirmButton = screen.getByRole('button', { name: 'Delete ticket' });
  await act(async () => {
    fireEvent.press(confirmButton);
  });

  await pressButton('Back');
  await act(async () => resolveRemoval());

  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeVisible();
});
