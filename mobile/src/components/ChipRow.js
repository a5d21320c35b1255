import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';

const ChipRow = (viewProps) => <View style={styles.row} {...viewProps} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default ChipRow;
