import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import { useLocalization } from '../../../i18n/useLocalization';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../../theme/theme';
import { useTheme } from '../../../theme/ThemeContext';
import ScoreText from '../../fixture/components/ScoreText';
import TeamCrest from '../../fixture/components/TeamCrest';
import { describeFixture } from '../../fixture/fixtureText';
import { getAttendanceResult } from '../attendanceModel';

const PERFORATION_HEIGHT = 52;

const AttendanceRow = ({ attendance }) => {
  const localization = useLocalization();
  const { t, formatDate, getLocalizedField } = localization;
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { fixture } = attendance;
  const result = getAttendanceResult(attendance);
  const resultLabel = t(`attendance.result.${result}`);
  const tone = result === 'win' ? 'accent' : 'neutral';

  return (
    <Card
      aria-label={`${formatDate(fixture.date, 'full')}, ${describeFixture(fixture, localization)}, ${resultLabel}`}
      onPress={() => navigation.navigate('TicketDetail', { attendanceId: attendance.id })}
      style={[styles.card, { borderTopColor: colors[tone] }]}
    >
      <View style={styles.date}>
        <AppText variant="numberSmall" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatDate(fixture.date, 'numeric')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDate(fixture.date, 'weekday')}
        </AppText>
      </View>
      {/* iOS cannot dash one side of a border, so the perforation is an SVG line. */}
      <Svg width={1} height={PERFORATION_HEIGHT}>
        <Line
          x1={0.5}
          x2={0.5}
          y2={PERFORATION_HEIGHT}
          stroke={colors.neutral}
          strokeDasharray="3 3"
        />
      </Svg>
      <View style={styles.game}>
        <View style={styles.headline}>
          <View style={styles.matchup}>
            <TeamCrest team={fixture.homeTeam} size={28} />
            <ScoreText fixture={fixture} variant="numberSmall" />
            <TeamCrest team={fixture.awayTeam} size={28} />
          </View>
          <Badge label={resultLabel} tone={tone} />
        </View>
        <AppText variant="caption" color="textSecondary">
          {getLocalizedField(fixture, 'arena')}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: 0,
    paddingRight: spacing.md,
    borderTopWidth: 3,
  },
  date: { width: 64, alignItems: 'center' },
  game: { flex: 1, gap: spacing.xs, paddingLeft: spacing.md },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
  },
  matchup: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

export default memo(AttendanceRow);
