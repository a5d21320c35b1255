import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import ProfileCard from '../../../components/ProfileCard';
import { useLocalization } from '../../../i18n/useLocalization';
import TeamCrest from '../../fixture/components/TeamCrest';
import { selectMyTeam } from '../../fixture/fixtureSelectors';

const MyTeamCard = ({ onPress }) => {
  const { t, getLocalizedField } = useLocalization();
  // Undefined while the team cache is empty.
  const myTeam = useSelector(selectMyTeam);

  return (
    <ProfileCard leading={myTeam && <TeamCrest team={myTeam} size={52} />} onPress={onPress}>
      <AppText variant="captionBold" color="accentText">
        {t('settings.myTeam')}
      </AppText>
      {myTeam && <AppText variant="heading">{getLocalizedField(myTeam, 'name')}</AppText>}
    </ProfileCard>
  );
};

export default MyTeamCard;
