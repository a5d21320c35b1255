import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import DatePicker from '../../../../mobile/src/services/datePicker/DatePicker.android';
import { renderDatePicker } from '../support/renderDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
});

test('the dialog opens on KST days', () => {
  renderDatePicker(DatePicker);

  expect(getDialogOptions()).toMatchObject({
    timeZoneName: 'Asia/Seoul',
    value: new Date('2027-01-07T15:00:00Z'),
    minimumDate: new Date('2011-10-12T15:00:00Z'),
    maximumDate: new Date('2027-04-10T15:00:00Z'),
  });
});

test('a chosen value is confirmed as its KST date', () => {
  const { onConfirm } = renderDatePicker(DatePicker);

  getDialogOptions().onValueChange({}, new Date('2026-12-30T15:00:00Z'));

  expect(onConfirm).toHaveBeenCalledWith('2026-12-31');
});

test.each(['onDismiss', 'onError'])('%s of the dialog cancels', (callbackName) => {
  const { onCancel } = renderDatePicker(DatePicker);

  getDialogOptions()[callbackName]();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('the buttons use the app language', () => {
  renderDatePicker(DatePicker, { language: 'ko' });

  expect(getDialogOptions().negativeButton).toEqual({ label: '취소' });
});

test('a re-render does not reopen the dialog', () => {
  const props = renderDatePicker(DatePicker);

  screen.rerender(<DatePicker {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the dialog calls the onConfirm of the latest render', () => {
  const props = renderDatePicker(DatePicker);
  const handleConfirm = jest.fn();
  screen.rerender(<DatePicker {...props} onConfirm={handleConfirm} />);

  getDialogOptions().onValueChange({}, new Date('2027-01-01T15:00:00Z'));

  expect(handleConfirm).toHaveBeenCalledWith('2027-01-02');
});

test('unmounting closes the dialog', () => {
  renderDatePicker(DatePicker);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
