import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { useLocalization } from '../../../i18n/useLocalization';
import { spacing } from '../../../theme/theme';
import TeamCrest from '../../fixture/components/TeamCrest';
import { selectMyTeam } from '../../fixture/fixtureSelectors';

const MyTeamCard = ({ onPress }) => {
  const { t, getLocalizedField } = useLocalization();
  // Undefined while the team cache is empty.
  const myTeam = useSelector(selectMyTeam);

  return (
    <Card onPress={onPress} style={styles.card}>
      {myTeam && <TeamCrest team={myTeam} size={52} />}
      <View style={styles.names}>
        <AppText variant="captionBold" color="accentText">
          {t('settings.myTeam')}
        </AppText>
        {myTeam && <AppText variant="heading">{getLocalizedField(myTeam, 'name')}</AppText>}
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});

export default MyTeamCard;
