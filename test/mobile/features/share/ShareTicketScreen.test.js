import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchTicket, openSharePreview, pressCaptureButton } from '../../support/ticketActions';
import { pressControl } from '../../support/userActions';

const SWITCH_LABEL = "Hide companions' names";

const launchSharePreview = async (overrides) => {
  const { services } = await launchTicket(overrides);
  await openSharePreview();
  return services;
};

const shareImage = async ({ viewCapture }) => {
  await pressCaptureButton('Share image');
  await waitFor(() => expect(viewCapture.releaseCapture).toHaveBeenCalledWith('/tmp/capture.png'));
};

test('the share sheet receives the captured file', async () => {
  const services = await launchSharePreview();

  await shareImage(services);

  expect(services.sharing.shareImage.mock.calls).toEqual([['/tmp/capture.png']]);
});

test.each([
  ['Ticket', 1620],
  ['Story', 1920],
])('the %s image is 1080 by %d', async (format, height) => {
  const services = await launchSharePreview();
  await pressControl('radio', format);

  await shareImage(services);

  expect(services.viewCapture.captureView.mock.lastCall[1]).toEqual({ width: 1080, height });
});

test('the story has the BuzzerLog mark', async () => {
  await launchSharePreview();

  await pressControl('radio', 'Story');

  expect(screen.getByText('BuzzerLog')).toBeVisible();
});

test("hidden companions' names are in neither the preview nor the captured image", async () => {
  // A photo that has not loaded keeps the captured image mounted.
  await launchSharePreview({ companionIds: ['Mina'], foodIds: ['pizza'], photoPath: 'court.jpg' });

  await act(async () => fireEvent(screen.getByLabelText(SWITCH_LABEL), 'valueChange', true));
  await pressCaptureButton('Share image');

  const [detailCard, previewCard, capturedCard] = screen.getAllByTestId('ticket-card', {
    hidden: true,
  });
  expect(detailCard).toHaveTextContent(/Mina/);
  expect(previewCard).not.toHaveTextContent(/Mina/);
  expect(capturedCard).not.toHaveTextContent(/Mina/);
  expect(capturedCard).toHaveTextContent(/pizza/);
});

test('a ticket without companions has no switch', async () => {
  await launchSharePreview();

  expect(screen.queryByLabelText(SWITCH_LABEL)).not.toBeOnTheScreen();
});

test('a closed share sheet is not reported as an error', async () => {
  const services = await launchSharePreview();

  await shareImage(services);
  await screen.findByRole('button', { name: 'Share image', busy: false });

  expect(screen.queryByText(/^Couldn't/)).not.toBeOnTheScreen();
});

test('a share sheet that fails is reported', async () => {
  const services = await launchSharePreview();
  services.sharing.shareImage.mockRejectedValue(new Error('no activity found'));

  await shareImage(services);

  expect(await screen.findByText(/^Couldn't share the image/)).toBeOnTheScreen();
});
