import { fireEvent, screen } from '@testing-library/react-native';
import { isSwitchOn } from '../support/settingsActions';
import { launchTicket, openSharePreview } from '../support/ticketActions';

test("pressing a switch's label toggles it", async () => {
  await launchTicket({ companionIds: ['Mina'] });
  await openSharePreview();

  fireEvent.press(screen.getByText("Hide companions' names"));

  expect(isSwitchOn("Hide companions' names")).toBe(true);
});
