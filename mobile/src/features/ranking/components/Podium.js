import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/theme';

const INDEXES_FROM_LEFT = [1, 0, 2];

/** Lays out `renderStep(index)` for the indexes 0 to 2, with index 0 in the middle. */
const Podium = ({ renderStep, ...viewProps }) => (
  <View style={styles.podium} {...viewProps}>
    {INDEXES_FROM_LEFT.map((index) => (
      <View key={index} style={styles.column}>
        {renderStep(index)}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  column: { flex: 1 },
});

export default Podium;
