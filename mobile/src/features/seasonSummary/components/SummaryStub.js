import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ArenaStamp from '../../arenaStamp/components/ArenaStamp';
import {
  STUB_HEIGHT,
  useTicketStyles,
  useTicketUnit,
} from '../../attendance/components/ticket/ticketLayout';
import TicketText from '../../attendance/components/ticket/TicketText';
import { useCharmName } from '../../stats/useCharmName';

/** The season's lucky charms, beside the stamp of its most visited arena. */
const SummaryStub = ({ summary: { charms, mostVisitedArenaId }, areCompanionsHidden }) => {
  const { t } = useTranslation();
  const getCharmName = useCharmName();
  const unit = useTicketUnit();
  const styles = useTicketStyles(createStyles);

  const describeCharm = (charm) => {
    const { kind, wins, losses } = charm;
    const isHidden = areCompanionsHidden && kind === 'companion';
    return {
      label: `${t(`stats.charm.${kind}`)} · ${t('common.totals', { wins, losses })}`,
      value: isHidden ? t('seasonSummary.hiddenName') : getCharmName(charm),
    };
  };

  const fields =
    charms.length > 0
      ? charms.map(describeCharm)
      : [{ label: t('stats.luckyCharms'), value: t('seasonSummary.noCharm') }];
  const valueProps =
    fields.length === 1 ? { size: 22, numberOfLines: 3 } : { size: 15, numberOfLines: 1 };

  return (
    <View style={styles.stub}>
      <View style={styles.fields}>
        {fields.map(({ label, value }) => (
          <View key={label} accessible>
            <TicketText size={11.5} color="stubLabel" style={styles.label}>
              {label}
            </TicketText>
            <TicketText {...valueProps} color="stubText" adjustsFontSizeToFit>
              {value}
            </TicketText>
          </View>
        ))}
      </View>
      <ArenaStamp arenaId={mostVisitedArenaId} size={104 * unit} />
    </View>
  );
};

const createStyles = (unit) =>
  StyleSheet.create({
    stub: {
      height: STUB_HEIGHT * unit,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 20 * unit,
      paddingRight: 12 * unit,
    },
    fields: { flex: 1, gap: 12 * unit },
    label: { marginBottom: 2 * unit, letterSpacing: 0.5 * unit, textTransform: 'uppercase' },
  });

export default SummaryStub;
