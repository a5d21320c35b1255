import { FIRST_SEASON, getSeasonStartDate } from '@buzzerlog/common/season';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import { useLocalization } from '../../../i18n/useLocalization';
import LeagueDatePicker from '../../fixture/components/LeagueDatePicker';
import { getFirstDate, getMonth, getNextMonth, getPreviousMonth } from '../calendarMonth';

const FIRST_MONTH = getMonth(getSeasonStartDate(FIRST_SEASON));

const MonthSelector = ({ month, onChange }) => {
  const { t, formatDate } = useLocalization();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monthText = formatDate(getFirstDate(month), 'month');

  const handleConfirm = (date) => {
    setIsPickerOpen(false);
    onChange(getMonth(date));
  };

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('calendar.previousMonth')}
        isDisabled={month === FIRST_MONTH}
        onPress={() => onChange(getPreviousMonth(month))}
      />
      <Touchable aria-label={monthText} onPress={() => setIsPickerOpen(true)} style={styles.title}>
        <AppText variant="heading">{monthText}</AppText>
        <Icon name="menu-down" color="textSecondary" />
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('calendar.nextMonth')}
        onPress={() => onChange(getNextMonth(month))}
      />
      {isPickerOpen && (
        <LeagueDatePicker
          date={getFirstDate(month)}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});

export default MonthSelector;
