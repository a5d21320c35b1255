import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { radii, spacing } from '../../../theme/theme';
import { useThemedStyles } from '../../../theme/ThemeContext';

/** Says under a switch what the OS denies, and leads to the system page that allows it. */
const PermissionNotice = ({ label, message, onPress }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable onPress={onPress} style={styles.notice}>
      <View style={styles.texts}>
        <AppText variant="captionBold" color="accentText">
          {label}
        </AppText>
        <AppText variant="caption">{message}</AppText>
      </View>
      <Icon name="open-in-new" size={18} color="accentText" />
    </Touchable>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginHorizontal: spacing.md,
      marginBottom: spacing.md,
      padding: spacing.md,
      borderRadius: radii.button,
      backgroundColor: colors.accentTint,
    },
    texts: { flex: 1 },
  });

export default PermissionNotice;
