import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import { spacing } from '../../../theme/theme';
import { formatAdvantage } from '../formatAdvantage';
import { CHARM_ICONS } from '../luckyCharms';
import { useCharmName } from '../useCharmName';

const LuckyCharmCard = ({ charm, onPress }) => {
  const { t } = useTranslation();
  const getCharmName = useCharmName();
  const { kind, wins, losses } = charm;
  const title = t(`stats.charm.${kind}`);
  const name = getCharmName(charm);
  const totalsText = t('common.totals', { wins, losses });

  return (
    <Card aria-label={`${title}: ${name}, ${totalsText}`} onPress={onPress} style={styles.card}>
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
          {formatAdvantage(charm.advantagePoints, t)}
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
