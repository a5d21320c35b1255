import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { radii, sizes, spacing } from '../theme/theme';
import { SnackbarContext } from './SnackbarContext';
import { useAnnouncement } from './useAnnouncement';

const SnackbarProvider = ({ children }) => {
  const [snackbar, setSnackbar] = useState(null);
  useAnnouncement(snackbar?.message);

  // The key remounts the Snackbar, so that a replacing message gets its full duration.
  const showSnackbar = useCallback(
    (message, action) =>
      setSnackbar((current) => ({ key: (current?.key ?? 0) + 1, message, action })),
    [],
  );

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && (
        <Snackbar
          key={snackbar.key}
          visible
          action={snackbar.action && { ...snackbar.action, contentStyle: styles.action }}
          duration={snackbar.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
          onDismiss={() => setSnackbar(null)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {snackbar.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
};

const styles = StyleSheet.create({
  // Clears the tab bar and a screen's footer button.
  wrapper: { bottom: 136, paddingHorizontal: spacing.sm },
  snackbar: { borderRadius: radii.button },
  action: { minHeight: sizes.touchTarget },
});

export default SnackbarProvider;
