import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchTicket, pressCaptureButton } from '../../support/ticketActions';
import { pressButton } from '../../support/userActions';

const SUCCESS_MESSAGE = 'Saved to your photos.';
const FAILURE_MESSAGE = /^Couldn't save the image/;

const waitForFrame = () => act(() => new Promise(requestAnimationFrame));

const showPermissionGuidance = async () => {
  const { services } = await launchTicket();
  services.photoLibrary.requestAddPermission.mockResolvedValueOnce(false);
  await pressCaptureButton('Save to photos');
  return services;
};

test('saving adds a 1080 by 1620 capture to the photo library', async () => {
  const { services } = await launchTicket();

  await pressCaptureButton('Save to photos');
  await screen.findByText(SUCCESS_MESSAGE);

  expect(services.viewCapture.captureView.mock.lastCall[1]).toEqual({ width: 1080, height: 1620 });
  expect(services.photoLibrary.addPhoto.mock.calls).toEqual([['/tmp/capture.png']]);
});

test('the temporary file is deleted after a save', async () => {
  const { services } = await launchTicket();

  await pressCaptureButton('Save to photos');
  await screen.findByText(SUCCESS_MESSAGE);

  expect(services.viewCapture.releaseCapture).toHaveBeenCalledWith('/tmp/capture.png');
});

test('the temporary file is deleted after a failed save', async () => {
  const { services } = await launchTicket();
  services.photoLibrary.addPhoto.mockRejectedValue(new Error('disk full'));

  await pressCaptureButton('Save to photos');
  await screen.findByText(FAILURE_MESSAGE);

  expect(services.viewCapture.releaseCapture).toHaveBeenCalledWith('/tmp/capture.png');
});

test('a failed capture is reported and can be retried', async () => {
  const { services } = await launchTicket();
  services.viewCapture.captureView.mockRejectedValueOnce(new Error('out of memory'));
  await pressCaptureButton('Save to photos');
  await screen.findByText(FAILURE_MESSAGE);

  await pressCaptureButton('Save to photos');

  expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
});

test('the capture waits for the photo to load', async () => {
  const { services } = await launchTicket({ photoPath: 'court.jpg' });
  await pressCaptureButton('Save to photos');
  await waitForFrame();
  expect(services.viewCapture.captureView).not.toHaveBeenCalled();

  const offScreenPhoto = screen.getAllByLabelText('Ticket photo', { hidden: true }).at(-1);
  await act(async () => fireEvent(offScreenPhoto, 'loadEnd'));

  expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
});

test('the permission guidance opens the system settings and stays', async () => {
  const { systemSettings } = await showPermissionGuidance();

  await pressButton('Open Settings');

  expect(systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Allow saving to photos')).toBeVisible();
});

test('Close dismisses the permission guidance', async () => {
  await showPermissionGuidance();

  await pressButton('Close');

  expect(screen.queryByText('Allow saving to photos')).not.toBeOnTheScreen();
});
