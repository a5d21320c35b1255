import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/theme';
import AppText from './AppText';
import IconTile from './IconTile';

const Section = ({ icon, title, action, children }) => (
  <View style={styles.section}>
    <View style={styles.header}>
      <IconTile icon={icon} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
});

export default Section;
