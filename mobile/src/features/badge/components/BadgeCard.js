import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import PercentageBar from '../../../components/PercentageBar';
import { useLocalization } from '../../../i18n/useLocalization';
import { spacing } from '../../../theme/theme';
import { useThemedStyles } from '../../../theme/ThemeContext';
import { MAX_CLOSE_WIN_MARGIN } from '../badges';
import BadgeMedal from './BadgeMedal';

/** A badge with its progress. Once earned, it opens the ticket that earned it. */
const BadgeCard = ({ badge }) => {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const { key, target, progress, earningAttendance } = badge;
  const isEarned = earningAttendance !== null;
  const name = t(`badge.name.${key}`);
  const goal = t(`badge.goal.${key}`, { target, margin: MAX_CLOSE_WIN_MARGIN });
  const date = isEarned && formatDate(earningAttendance.fixture.date, 'medium');
  const status = isEarned ? t('badge.earnedOn', { date }) : t('badge.steps', { progress, target });

  const openTicket = () =>
    navigation.navigate('TicketDetail', { attendanceId: earningAttendance.id });

  return (
    <Card
      accessible
      aria-label={`${name}, ${goal}, ${status}`}
      onPress={isEarned ? openTicket : undefined}
      style={[styles.card, isEarned && styles.earned]}
    >
      <BadgeMedal badgeKey={key} isEarned={isEarned} size={112} />
      <AppText variant="bodyBold" align="center">
        {name}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.goal}>
        {goal}
      </AppText>
      {isEarned ? (
        <Badge icon="check-bold" label={date} />
      ) : (
        <View style={styles.progress}>
          <PercentageBar percentage={(100 * progress) / target} />
          <AppText variant="label" color="textSecondary" align="center">
            {status}
          </AppText>
        </View>
      )}
    </Card>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.md,
    },
    earned: { borderColor: colors.accentBorder, backgroundColor: colors.heroSurface },
    goal: { flexGrow: 1, marginHorizontal: spacing.xs, marginBottom: spacing.sm },
    progress: { alignSelf: 'stretch', gap: spacing.xs, marginHorizontal: spacing.sm },
  });

export default BadgeCard;
