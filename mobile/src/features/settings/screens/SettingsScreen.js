import { useTranslation } from 'react-i18next';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StackHeader from '../../../components/StackHeader';
import AccountCard from '../../auth/components/AccountCard';
import AccountSettings from '../../auth/components/AccountSettings';
import GameDaySettings from '../../notification/components/GameDaySettings';
import RankingSettings from '../../ranking/components/RankingSettings';
import DisplaySettings from '../components/DisplaySettings';
import MyTeamCard from '../components/MyTeamCard';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScrollContent>
        <AccountCard />
        <MyTeamCard onPress={() => navigation.navigate('MyTeam')} />
        <GameDaySettings />
        <RankingSettings />
        <ListGroup title={t('records.title')}>
          <ListRow
            icon="tag-multiple"
            label={t('tag.title')}
            onPress={() => navigation.navigate('TagList')}
          />
          <ListRow
            icon="backup-restore"
            label={t('backup.title')}
            onPress={() => navigation.navigate('Backup')}
          />
        </ListGroup>
        <DisplaySettings />
        <AccountSettings />
      </ScrollContent>
    </Screen>
  );
};

export default SettingsScreen;
