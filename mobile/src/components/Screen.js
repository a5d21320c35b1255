import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeContext';

/** Keeps its content and its fixed `footer` clear of the safe areas and the keyboard. */
const Screen = ({ footer, children }) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    // Android 16 ignores the portrait lock on an unfolded phone.
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {/* An edge-to-edge Android window does not resize for the keyboard, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {children}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      paddingBottom: spacing.md,
    },
  });

export default Screen;
