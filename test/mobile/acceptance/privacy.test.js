import { screen } from '@testing-library/react-native';
import { buildInviteUrl } from '../../fakeServer/routes/inviteRoutes';
import {
  agreeToRanking,
  completeSignIn,
  confirmSignOut,
  openLink,
  openSignIn,
  setRankingSwitch,
} from '../support/accountActions';
import { createInviteFrom, findRequests } from '../support/accountTestData';
import { readStoredCollection } from '../support/createDevice';
import { launchApp } from '../support/renderApp';
import { buildFixture } from '../support/testData';
import { enterText, openNewForm, pressButton } from '../support/userActions';

const PHOTO_PATH = '/cache/private-photo.jpg';

const logGameWithPrivateDetails = async ({ services }) => {
  services.fileSystem.contentsByPath.set(PHOTO_PATH, 'private-pixels');
  services.photoPicker.pickPhoto.mockResolvedValueOnce(PHOTO_PATH);
  await openNewForm();
  await enterText('Companions', 'private-companion');
  await enterText('Food', 'private-food');
  await enterText('Seat', 'private-seat');
  await enterText('Memo', 'private-memo');
  await pressButton('Add a photo');
  await pressButton('Save');
  await screen.findByText('private-memo');
  await pressButton('Back');
};

const runEveryAccountFlow = async (device) => {
  await openSignIn();
  await completeSignIn(device, 'ara@example.com');
  await pressButton('Invite to a game');
  await agreeToRanking('Ara');
  await pressButton(/Sun, Jan 10/);
  await screen.findByLabelText('QR code of the invite link');

  await openLink(device, buildInviteUrl(createInviteFrom(device.server, 'Bomi')));
  await pressButton('Accept');
  await pressButton(/^Not ranked yet, Bomi/);
  await pressButton('Remove friend');
  await pressButton('Remove');
  await screen.findByText('Removed Bomi.');

  await pressButton('Settings');
  await setRankingSwitch(false);
  await confirmSignOut();
  await pressButton(/^Sign in/);
  await completeSignIn(device, 'ara@example.com');
  await pressButton('Delete account');
  await pressButton('Delete for good');
  await screen.findByText(/^Account deleted/);
};

test('no request of a full run contains a companion, food, seat, memo or photo', async () => {
  const device = await launchApp({
    fixtures: [buildFixture(), buildFixture({ date: '2027-01-10', status: 'scheduled' })],
  });

  await logGameWithPrivateDetails(device);
  await runEveryAccountFlow(device);

  const [{ id, fixtureId, photoPath, companionIds, foodIds }] = readStoredCollection(
    device,
    'attendance',
  );
  const privateValues = ['private-', id, fixtureId, photoPath, ...companionIds, ...foodIds];
  const requestLog = JSON.stringify(device.server.requests);
  expect(photoPath).toMatch(/\.jpg$/);
  expect(privateValues.filter((value) => requestLog.includes(value))).toEqual([]);
  expect(findRequests(device.server, 'PUT /profile').map(({ body }) => body)).toEqual([
    { nickname: 'Ara', wins: 1, losses: 0 },
  ]);
});
