import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import AppText from './AppText';
import IconTile from './IconTile';

/** Explains missing content. `children` are the actions that resolve it. */
const EmptyState = ({ icon, title, message, children }) => (
  <View style={styles.container}>
    <IconTile icon={icon} size={56} />
    <AppText variant="heading" align="center" style={styles.title}>
      {title}
    </AppText>
    {message && (
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    )}
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.sm },
  actions: { minWidth: 160, gap: spacing.sm, marginTop: spacing.md },
});

export default EmptyState;
