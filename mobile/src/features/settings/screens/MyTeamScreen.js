import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StackHeader from '../../../components/StackHeader';
import { useCloseScreen } from '../../../navigation/useCloseScreen';
import { useWriteDispatch } from '../../../store/useWriteDispatch';
import LeagueTeamPicker from '../components/LeagueTeamPicker';
import { selectMyTeamId, updateSettings } from '../settingsSlice';

const MyTeamScreen = () => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const dispatchWrite = useWriteDispatch();
  const myTeamId = useSelector(selectMyTeamId);

  const handleSelect = async (teamId) => {
    if (await dispatchWrite(updateSettings({ myTeamId: teamId }))) {
      closeScreen();
    }
  };

  return (
    <Screen>
      <StackHeader title={t('settings.myTeam')} />
      <ScrollContent>
        <AppText color="textSecondary">{t('settings.myTeamMessage')}</AppText>
        <LeagueTeamPicker selectedTeamId={myTeamId} onSelect={handleSelect} />
      </ScrollContent>
    </Screen>
  );
};

export default MyTeamScreen;
