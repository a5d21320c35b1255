import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import DatePicker from '../../../../mobile/src/services/datePicker/DatePicker.ios';
import { renderDatePicker } from '../support/renderDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const getCalendarProps = () => DateTimePicker.mock.lastCall[0];

const changeCalendarDate = (date) =>
  act(() => getCalendarProps().onValueChange({}, new Date(`${date}T00:00:00+09:00`)));

test('a day tap confirms its KST date', () => {
  const { onConfirm } = renderDatePicker(DatePicker);

  changeCalendarDate('2026-12-31');

  expect(onConfirm).toHaveBeenCalledWith('2026-12-31');
});

test('a wheel change does not confirm', () => {
  const { onConfirm } = renderDatePicker(DatePicker);

  changeCalendarDate('2025-01-08');

  expect(onConfirm).not.toHaveBeenCalled();
});

test('Done confirms the date that the wheels selected', () => {
  const { onConfirm } = renderDatePicker(DatePicker);
  changeCalendarDate('2025-01-08');

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('2025-01-08');
});

test('closing the sheet cancels', () => {
  const { onCancel } = renderDatePicker(DatePicker);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('the calendar follows the display settings of the app', () => {
  renderDatePicker(DatePicker, { language: 'ko' });

  expect(getCalendarProps()).toMatchObject({
    locale: 'ko',
    themeVariant: 'dark',
    accentColor: '#FFCC00',
  });
});
