import { toKstDate } from '@buzzerlog/common/kstDate';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { useTheme } from '../../theme/ThemeContext';
import { buildPickerOptions } from './pickerOptions';
import { isPossibleWheelChange } from './wheelChange';

/** Shows the inline calendar in a sheet. A day tap confirms; Done confirms any other selection. */
const DatePicker = ({ date, minimumDate, maximumDate, onConfirm, onCancel }) => {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(date);

  const handleValueChange = (_event, value) => {
    const nextDate = toKstDate(value.getTime());
    if (isPossibleWheelChange({ previousDate: selectedDate, nextDate, minimumDate, maximumDate })) {
      setSelectedDate(nextDate);
    } else {
      onConfirm(nextDate);
    }
  };

  return (
    <Sheet
      title={t('fixture.chooseDate')}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(selectedDate)} />}
      onClose={onCancel}
    >
      <DateTimePicker
        {...buildPickerOptions({ date: selectedDate, minimumDate, maximumDate })}
        display="inline"
        locale={i18n.language}
        accentColor={colors.accentText}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={handleValueChange}
        style={styles.calendar}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});

export default DatePicker;
