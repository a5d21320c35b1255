import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import { useLocalization } from '../../../i18n/useLocalization';
import { spacing } from '../../../theme/theme';
import { selectTagsByKind } from '../../attendance/attendanceSlice';
import { TAG_ICONS } from '../../attendance/tags';

const CHARM_ICONS = { ...TAG_ICONS, arena: 'stadium-variant' };

const LuckyCharmCard = ({ charm }) => {
  const { t, getLocalizedField } = useLocalization();
  const tagsByKind = useSelector(selectTagsByKind);
  const { kind, key, wins, losses } = charm;
  const title = t(`stats.charm.${kind}`);
  const name =
    kind === 'arena'
      ? getLocalizedField(charm.latestAttendance.fixture, 'arena')
      : (tagsByKind[kind][key]?.name ?? '—');
  const totalsText = t('common.totals', { wins, losses });

  return (
    <Card accessible aria-label={`${title}: ${name}, ${totalsText}`} style={styles.card}>
      <IconTile icon={CHARM_ICONS[kind]} size={44} />
      <View style={styles.names}>
        <AppText variant="caption" color="textSecondary">
          {title}
        </AppText>
        <AppText variant="bodyBold">{name}</AppText>
      </View>
      <View style={styles.figures}>
        <AppText variant="heading">{totalsText}</AppText>
        <AppText variant="label" color="accentText">
          {t('stats.advantage', { points: charm.advantagePoints.toFixed(1) })}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  names: { flex: 1 },
  figures: { alignItems: 'flex-end' },
});

export default LuckyCharmCard;
