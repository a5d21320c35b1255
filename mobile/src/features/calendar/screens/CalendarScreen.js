import { getSeasonOfDate } from '@buzzerlog/common/season';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import StackHeader from '../../../components/StackHeader';
import { selectToday } from '../../../store/lifecycleSlice';
import AttendanceRow from '../../attendance/components/AttendanceRow';
import SeasonGate from '../../fixture/components/SeasonGate';
import { getFirstDate, getMonth } from '../calendarMonth';
import { selectMonthAttendances } from '../calendarSelectors';
import MonthGrid from '../components/MonthGrid';
import MonthSelector from '../components/MonthSelector';

const CalendarScreen = ({ route }) => {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const [month, setMonth] = useState(getMonth(route.params?.date ?? today));
  const attendances = useSelector((state) => selectMonthAttendances(state, month));

  return (
    <Screen>
      <StackHeader title={t('calendar.title')} />
      <ScrollContent>
        <MonthSelector month={month} onChange={setMonth} />
        <MonthGrid month={month} />
        <Section icon="ticket" title={t('calendar.tickets')}>
          {/* Saved tickets need no schedule, so the grid and the rows stay outside the gate. */}
          <SeasonGate season={getSeasonOfDate(getFirstDate(month))}>
            {attendances.length === 0 && (
              <AppText color="textSecondary">{t('calendar.noTickets')}</AppText>
            )}
          </SeasonGate>
          {attendances.map((attendance) => (
            <AttendanceRow key={attendance.id} attendance={attendance} />
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  );
};

export default CalendarScreen;
