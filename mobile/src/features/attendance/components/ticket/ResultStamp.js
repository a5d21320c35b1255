import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ticketColors } from '../../../../theme/theme';
import { useTicketStyles } from './ticketLayout';
import TicketText from './TicketText';

const TEXT_PROPS_BY_RESULT = {
  win: { font: 'display', size: 31, color: 'winStamp' },
  loss: { font: 'display', size: 26, color: 'neutralStamp' },
  pending: { size: 13, color: 'stubLabel' },
  void: { size: 13, color: 'neutralStamp' },
};

const ResultStamp = ({ result }) => {
  const { t } = useTranslation();
  const styles = useTicketStyles(createStyles);
  const textProps = TEXT_PROPS_BY_RESULT[result];
  const borderColor = ticketColors[textProps.color];

  return (
    <View style={[styles.outerRing, { borderColor }]}>
      <View style={[styles.innerRing, { borderColor }]}>
        <TicketText {...textProps} style={styles.text}>
          {t(`ticket.stamp.${result}`)}
        </TicketText>
      </View>
    </View>
  );
};

const createStyles = (unit) =>
  StyleSheet.create({
    outerRing: {
      width: 94 * unit,
      height: 94 * unit,
      padding: 2 * unit,
      borderRadius: 47 * unit,
      borderWidth: 2.5 * unit,
      transform: [{ rotate: '-14deg' }],
    },
    innerRing: { flex: 1, justifyContent: 'center', borderRadius: 47 * unit, borderWidth: unit },
    text: { paddingHorizontal: 7 * unit, textAlign: 'center' },
  });

export default ResultStamp;
