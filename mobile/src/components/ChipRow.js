import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';

/** Chips that wrap. With `isScrollable` they form one full-width line with its own gutter. */
const ChipRow = ({ isScrollable = false, children, ...viewProps }) => (
  <View style={!isScrollable && styles.wrapping} {...viewProps}>
    {isScrollable ? (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.line}
      >
        {children}
      </ScrollView>
    ) : (
      children
    )}
  </View>
);

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  line: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});

export default ChipRow;
