import { getKstDayStart } from '@buzzerlog/common/kstDate';

const toPickerValue = (date) => new Date(getKstDayStart(date));

/** Converts `YYYY-MM-DD` dates to options for a picker that shows KST days on every device. */
export const buildPickerOptions = ({ date, minimumDate, maximumDate }) => ({
  mode: 'date',
  timeZoneName: 'Asia/Seoul',
  value: toPickerValue(date),
  minimumDate: toPickerValue(minimumDate),
  maximumDate: toPickerValue(maximumDate),
});
