import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/theme';

const ScrollContent = (scrollViewProps) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    {...scrollViewProps}
  />
);

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});

export default ScrollContent;
