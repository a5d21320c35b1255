import { act, fireEvent, screen } from '@testing-library/react-native';
import { readStoredCollection } from '../../support/createDevice';
import { launchApp } from '../../support/renderApp';
import {
  buildAttendanceHistory,
  buildFixture,
  buildStoredAttendance,
} from '../../support/testData';
import {
  enterText,
  openNewForm,
  openTicket,
  pressButton,
  pressControl,
} from '../../support/userActions';

const launchForm = async (deviceOptions) => {
  const device = await launchApp({ fixtures: [buildFixture()], ...deviceOptions });
  await openNewForm();
  return device;
};

test('the cheered team defaults to my team', async () => {
  await launchForm();

  expect(screen.getByRole('radio', { name: /^Anyang/ })).toBeChecked();
});

test('the cheered team must be chosen when my team is not playing', async () => {
  const device = await launchForm({ settings: { myTeamId: 'lg' } });

  await pressButton('Save');

  expect(await screen.findByText('Choose the team you cheered for.')).toBeVisible();
  expect(readStoredCollection(device, 'attendance')).toEqual([]);
});

test('a name that was typed but not added is saved', async () => {
  const device = await launchForm();

  await enterText('Companions', ' Mina ');
  await pressButton('Save');

  expect(readStoredCollection(device, 'companion')).toMatchObject([{ name: 'Mina' }]);
});

test('chips are ordered by use', async () => {
  await launchForm({
    attendances: buildAttendanceHistory([{ foodIds: ['beer', 'nachos'] }, { foodIds: ['nachos'] }]),
  });

  const chipLabels = screen.getAllByRole('checkbox').map((chip) => chip.props.accessibilityLabel);

  expect(chipLabels).toEqual(['nachos', 'beer']);
});

test('typing an existing name in another letter case selects its chip', async () => {
  await launchForm({ attendances: buildAttendanceHistory([{ companionIds: ['Mina'] }]) });

  await enterText('Companions', 'MINA');
  await pressButton('Add companion');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Mina');
});

test.each([
  ['Memo', 201, 'Use 200 characters or fewer.'],
  ['Food', 21, 'Use 20 characters or fewer.'],
])('%s of %i characters is refused', async (label, length, expectedMessage) => {
  const device = await launchForm();

  await enterText(label, '가'.repeat(length));
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(readStoredCollection(device, 'attendance')).toEqual([]);
});

test('a double tap on Save stores one record', async () => {
  const device = await launchForm();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await screen.findByText('No. 001')).toBeVisible();
  expect(readStoredCollection(device, 'attendance')).toHaveLength(1);
});

test('a failed write shows an error and keeps the form for another attempt', async () => {
  const device = await launchForm();
  await enterText('Memo', 'Buzzer beater');
  device.services.database.setMany.mockRejectedValueOnce(new Error('disk full'));

  await pressButton('Save');
  expect(screen.getByText(/^Couldn't save/)).toBeVisible();
  await pressButton('Save');

  expect(readStoredCollection(device, 'attendance')).toMatchObject([{ memo: 'Buzzer beater' }]);
});

test('a photo picker error is reported', async () => {
  const device = await launchForm();
  device.services.photoPicker.pickPhoto.mockRejectedValueOnce(new Error('decoding failed'));

  await pressButton('Add a photo');

  expect(await screen.findByText("Couldn't open that photo. Try another one.")).toBeOnTheScreen();
});

test('leaving an unchanged form does not ask', async () => {
  await launchForm();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Choose a date' })).toBeVisible();
});

test('Keep editing returns to the edited form', async () => {
  await launchForm();
  await enterText('Memo', 'Overtime');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Overtime');
});

test('Discard leaves the edited form without saving', async () => {
  const device = await launchForm();
  await enterText('Companions', 'Mina');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Choose a date' })).toBeVisible();
  expect(readStoredCollection(device, 'companion')).toEqual([]);
});

test('editing the cheered team changes the stamp', async () => {
  await launchApp({ attendances: [buildStoredAttendance()] });
  await openTicket();

  await pressButton('Edit');
  await pressControl('radio', 'Seoul Samsung Thunders');
  await pressButton('Save');

  expect(await screen.findByText('LOSS')).toBeVisible();
});

test('the suggested seat is the last one at that arena', async () => {
  await launchForm({
    attendances: buildAttendanceHistory([
      { seat: 'A 1' },
      { seat: 'B 2' },
      { seat: '' },
      { seat: 'C 3', arenaId: 'other-arena' },
    ]),
  });

  await pressButton(/^Last time/);

  expect(screen.getByLabelText('Seat')).toHaveDisplayValue('B 2');
});
