import { screen, waitFor } from '@testing-library/react-native';
import { agreeToRanking, setRankingSwitch } from '../../support/accountActions';
import { buildAttendances, launchSignedInApp } from '../../support/accountTestData';
import { enterText, openTab, pressButton, setOnline } from '../../support/userActions';

const TWELVE_SYLLABLES = '가나다라마바사아자차카타';

const editNickname = async (nickname) => {
  await pressButton('Settings');
  await pressButton(/^Nickname/);
  await enterText('Nickname', nickname);
  await pressButton('Save');
};

test.each(['NFC', 'NFD'])('twelve Hangul syllables in %s are uploaded in NFC', async (form) => {
  const { user } = await launchSignedInApp();

  await editNickname(TWELVE_SYLLABLES.normalize(form));

  await waitFor(() => expect(user.profile.nickname).toBe('가나다라마바사아자차카타'));
});

test.each([
  ['A', 'Use 2 to 12 characters.'],
  [`${TWELVE_SYLLABLES}파`, 'Use 12 characters or fewer.'],
  ['\u3164\u3164', 'Use at least one visible character.'],
])('the nickname "%s" is refused with "%s"', async (nickname, expectedMessage) => {
  await launchSignedInApp();

  await editNickname(nickname);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('a nickname with markup is shown as typed on the account card and its row', async () => {
  await launchSignedInApp();

  await editNickname('<b>"x"</b>');

  expect(await screen.findAllByText('<b>"x"</b>')).toHaveLength(2);
});

test('a failed write shows an error and keeps the typed nickname', async () => {
  const { services } = await launchSignedInApp();
  services.database.setMany.mockRejectedValue(new Error('disk is full'));

  await editNickname('Arang');

  expect(await screen.findByText(/^Couldn't save\. /)).toBeVisible();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Arang');
});

test('ranking stays off when the consent is dismissed', async () => {
  await launchSignedInApp({ profile: null });
  await pressButton('Settings');

  await setRankingSwitch(true);
  await pressButton('Close');

  await pressButton('Back');
  await openTab('Friends');
  expect(screen.getByText('Ranking is off')).toBeVisible();
});

test('agreeing uploads the nickname and the totals that the consent named', async () => {
  const { user } = await launchSignedInApp({ profile: null, attendances: buildAttendances(3, 1) });
  await pressButton('Settings');
  await setRankingSwitch(true);
  await screen.findByText(/totals \(now 3–1\)/);

  await agreeToRanking('Ara');

  await waitFor(() => expect(user.profile).toEqual({ nickname: 'Ara', wins: 3, losses: 1 }));
});

test('ranking turned off offline says that friends can still see the profile', async () => {
  const device = await launchSignedInApp();
  await pressButton('Settings');
  await setOnline(device, false);

  await setRankingSwitch(false);

  expect(await screen.findByText(/^Friends can still see you/)).toBeVisible();
});
