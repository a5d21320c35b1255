import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import TextButton from '../../../components/TextButton';
import ThemedRefreshControl from '../../../components/ThemedRefreshControl';
import TabHeader from '../../../navigation/TabHeader';
import { selectAttendances } from '../../attendance/attendanceSelectors';
import AddGameButton from '../../attendance/components/AddGameButton';
import AttendanceRow from '../../attendance/components/AttendanceRow';
import NoRecordsState from '../../attendance/components/NoRecordsState';
import { useFixtureRefresh } from '../../fixture/useFixtureRefresh';
import LiveScoreSection from '../../liveScore/components/LiveScoreSection';
import GameDayButton from '../components/GameDayButton';
import NextGameSection from '../components/NextGameSection';
import StorageWarnings from '../components/StorageWarnings';
import WinRateCard from '../components/WinRateCard';

const LATEST_TICKET_COUNT = 3;

const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { isRefreshing, handleRefresh } = useFixtureRefresh();
  const latestAttendances = useSelector(selectAttendances).slice(0, LATEST_TICKET_COUNT);

  return (
    <Screen footer={<AddGameButton />}>
      <TabHeader />
      <ScrollContent
        refreshControl={
          <ThemedRefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />
        }
      >
        <StorageWarnings />
        <LiveScoreSection />
        <NextGameSection />
        <GameDayButton />
        <WinRateCard onPress={() => navigation.navigate('Stats')} />
        {latestAttendances.length === 0 ? (
          <NoRecordsState />
        ) : (
          <Section
            icon="ticket"
            title={t('home.latestTickets')}
            action={
              <TextButton
                label={t('common.seeAll')}
                trailingIcon="chevron-right"
                onPress={() => navigation.navigate('Records')}
              />
            }
          >
            {latestAttendances.map((attendance) => (
              <AttendanceRow key={attendance.id} attendance={attendance} />
            ))}
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
};

export default HomeScreen;
