import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { launchApp } from '../../support/renderApp';
import { buildFixture, HOME_LOSS } from '../../support/testData';
import { launchTicket } from '../../support/ticketActions';
import { openNewForm, pressButton } from '../../support/userActions';

// Jest ends a native animation at once, so the tests count the cannons that rendered.
const renderSpy = jest.spyOn(ConfettiCannon.prototype, 'render');
const countCannons = () => new Set(renderSpy.mock.contexts).size;

const saveNewTicket = async (fixtureOverrides) => {
  await launchApp({ fixtures: [buildFixture(fixtureOverrides)] });
  await openNewForm();
  await pressButton('Save');
  await screen.findByText('No. 001');
};

beforeEach(() => renderSpy.mockClear());

test('saving a new win plays confetti', async () => {
  await saveNewTicket();

  expect(countCannons()).toBe(1);
});

test('editing the new win does not play confetti again', async () => {
  await saveNewTicket();

  await pressButton('Edit');
  await pressButton('Save');

  expect(countCannons()).toBe(1);
});

test('saving a new loss plays no confetti', async () => {
  await saveNewTicket(HOME_LOSS);

  expect(countCannons()).toBe(0);
});

test('opening a stored win plays no confetti', async () => {
  await launchTicket();

  expect(countCannons()).toBe(0);
});

describe('with reduced motion', () => {
  beforeEach(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true));
  afterEach(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false));

  test('saving a new win plays no confetti', async () => {
    await saveNewTicket();

    expect(countCannons()).toBe(0);
  });
});
