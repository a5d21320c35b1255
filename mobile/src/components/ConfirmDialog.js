import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { radii, spacing } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeContext';
import AppText from './AppText';
import Button from './Button';
import { useAnnouncement } from './useAnnouncement';

/** Confirms a destructive action. It is open while it is mounted. */
const ConfirmDialog = ({ title, message, confirmLabel, cancelLabel, onConfirm, onCancel }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  useAnnouncement(title);

  // The dialog does not move for the keyboard, which would cover its buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <Dialog.Content style={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
              style={styles.action}
            />
            <Button
              variant="destructive"
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    dialog: {
      borderRadius: radii.hero,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.sm },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
    action: { flexGrow: 1 },
  });

export default ConfirmDialog;
