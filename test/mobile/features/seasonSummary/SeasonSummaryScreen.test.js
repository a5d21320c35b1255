import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { pressCaptureButton } from '../../support/ticketActions';
import { pressButton, pressControl } from '../../support/userActions';
import { launchStats } from '../stats/support/launchStats';
import { buildResultHistory } from '../stats/support/statsTestData';

const SWITCH_LABEL = "Hide companions' names";

const ATTENDANCES = [
  ...buildResultHistory('LL', { firstDate: '2025-11-01' }),
  ...buildResultHistory('WWW', { companionIds: ['Mina'], foodIds: ['beer'] }),
  ...buildResultHistory('LW', { firstDate: '2026-12-01' }),
];

const openSummary = async (seasonChipName = 'All seasons') => {
  const device = await launchStats(ATTENDANCES);
  await pressControl('radio', seasonChipName);
  await pressButton(/Season summary/);
  fireEvent(screen.getByTestId('preview-area'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  return device;
};

test('from all seasons, the summary has the figures of the latest season', async () => {
  await openSummary();

  expect(screen.getByText('KBL 2026-27')).toBeVisible();
  expect(screen.getByText('80.0%')).toBeVisible();
  expect(screen.getByLabelText('Attended: 5 games')).toBeVisible();
  expect(screen.getByLabelText('Best streak: 3 wins in a row')).toBeVisible();
  expect(screen.getByLabelText('Biggest win: 100:64 vs Samsung')).toBeVisible();
});

test('the summary names the lucky charms', async () => {
  await openSummary();

  expect(screen.getByText('beer')).toBeVisible();
  expect(screen.getByText('Mina')).toBeVisible();
});

test('a season without a win has no biggest win', async () => {
  await openSummary('2025-26');

  expect(screen.getByLabelText('Attended: 2 games')).toBeVisible();
  expect(screen.queryByText('Biggest win')).toBeNull();
});

test('a season without a lucky companion has no switch', async () => {
  await openSummary('2025-26');

  expect(screen.queryByLabelText(SWITCH_LABEL)).toBeNull();
});

test("the switch keeps the companion's name out of the captured image", async () => {
  const { services } = await openSummary();
  const countTexts = (text) =>
    screen
      .getAllByTestId('summary-card', { hidden: true })
      .flatMap((card) => within(card).queryAllByText(text, { hidden: true })).length;
  let countsAtCapture;
  services.viewCapture.captureView.mockImplementation(async () => {
    countsAtCapture = { companion: countTexts('Mina'), food: countTexts('beer') };
  });

  fireEvent(screen.getByLabelText(SWITCH_LABEL), 'valueChange', true);
  await pressCaptureButton('Share image');

  // The food is in the preview and in the off-screen image.
  await waitFor(() => expect(countsAtCapture).toEqual({ companion: 0, food: 2 }));
});

test('Share image shares a 1080 by 1920 capture', async () => {
  const { services } = await openSummary();

  await pressCaptureButton('Share image');

  await waitFor(() => expect(services.sharing.shareImage).toHaveBeenCalledWith('/tmp/capture.png'));
  expect(services.viewCapture.captureView.mock.calls[0][1]).toEqual({ width: 1080, height: 1920 });
});
