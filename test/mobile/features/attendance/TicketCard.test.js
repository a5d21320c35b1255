import { screen, within } from '@testing-library/react-native';
import { buildPlacement, launchTicket } from '../../support/ticketActions';

const getCard = () => within(screen.getByTestId('ticket-card'));

test('the stub prints the seat', async () => {
  await launchTicket({ seat: 'R 12-7' });

  expect(getCard().getByText('R 12-7')).toBeVisible();
});

test('the stub has no seat label without a seat', async () => {
  await launchTicket({ seat: '' });

  expect(getCard().queryByText('Seat')).not.toBeOnTheScreen();
});

describe('more names than the stub holds', () => {
  const overrides = {
    companionIds: ['Mina', 'Jisoo', 'Alexandria Kim', 'Bartholomew Park'],
    foodIds: ['pizza'],
  };

  test('are printed as the first names and a count of the rest', async () => {
    await launchTicket(overrides);

    expect(getCard().getByText('Mina, Jisoo')).toBeVisible();
    expect(getCard().getByText('With +2')).toBeVisible();
  });

  test('are listed in full under the ticket', async () => {
    await launchTicket(overrides);

    expect(screen.getByText('Mina, Jisoo, Alexandria Kim, Bartholomew Park')).toBeVisible();
  });
});

test('stickers are drawn in z order', async () => {
  const frontPlacement = buildPlacement({ id: 'placement-2', stickerKey: 'mvp', z: 1 });
  await launchTicket({ stickers: [frontPlacement, buildPlacement()] });

  expect(screen.getAllByLabelText(/^Sticker/).at(-1)).toHaveAccessibleName('Sticker: MVP');
});
