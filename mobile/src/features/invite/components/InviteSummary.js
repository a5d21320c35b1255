import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import { spacing } from '../../../theme/theme';
import FixtureCard from '../../fixture/components/FixtureCard';
import { selectTeams } from '../../fixture/fixtureSlice';
import { attachSeasonTeams } from '../../fixture/seasonTeams';

const InviteSummary = ({ invite }) => {
  const { t } = useTranslation();
  const teams = useSelector(selectTeams);
  const nickname = invite.senderNickname;
  const fixture =
    invite.fixture &&
    attachSeasonTeams({ season: invite.fixture.season, fixtures: [invite.fixture] }, teams)[0];

  return (
    <>
      <View style={styles.avatar}>
        <Avatar hasRing nickname={nickname} size={88} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {t(fixture ? 'invite.gameHeadline' : 'invite.friendHeadline', { nickname })}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {t('invite.acceptMessage')}
      </AppText>
      {fixture && <FixtureCard fixture={fixture} />}
    </>
  );
};

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', paddingTop: spacing.xl },
  message: { marginBottom: spacing.sm },
});

export default InviteSummary;
