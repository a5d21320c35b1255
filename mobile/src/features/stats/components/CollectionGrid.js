import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import PercentageBar from '../../../components/PercentageBar';
import ScrollContent from '../../../components/ScrollContent';
import { spacing } from '../../../theme/theme';
import { splitIntoBatches } from '../../../utils/collections';

const COLUMN_COUNT = 2;

/** A grid of `items`, each with a `key`, under a card that shows how many are collected. */
const CollectionGrid = ({ title, hint, items, collectedCount, renderItem }) => (
  <ScrollContent>
    <Card accessible style={styles.summary}>
      <AppText variant="heading">{title}</AppText>
      <PercentageBar percentage={collectedCount && (100 * collectedCount) / items.length} />
      <AppText variant="caption" color="textSecondary">
        {hint}
      </AppText>
    </Card>
    {splitIntoBatches(items, COLUMN_COUNT).map(([leftItem, rightItem]) => (
      <View key={leftItem.key} style={styles.row}>
        <View style={styles.cell}>{renderItem(leftItem)}</View>
        <View style={styles.cell}>{rightItem && renderItem(rightItem)}</View>
      </View>
    ))}
  </ScrollContent>
);

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});

export default CollectionGrid;
