import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

const getYearMonth = (date) => date.slice(0, 7);
const getDayOfMonth = (date) => Number(date.slice(8));

/**
 * Returns whether the month and year wheels could have changed `previousDate` to `nextDate`.
 *
 * UIDatePicker sends the same event for the wheels and for a day tap. The wheels change the month
 * and keep the day, unless they must clamp it to the month's length or to the selectable range.
 */
export const isPossibleWheelChange = ({ previousDate, nextDate, minimumDate, maximumDate }) => {
  if (nextDate === minimumDate || nextDate === maximumDate) {
    return true;
  }
  const clampedDay = Math.min(getDayOfMonth(previousDate), getDaysInMonth(parseISO(nextDate)));
  return (
    getYearMonth(nextDate) !== getYearMonth(previousDate) && getDayOfMonth(nextDate) === clampedDay
  );
};
