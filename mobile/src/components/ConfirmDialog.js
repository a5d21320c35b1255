import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { radii, spacing } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeContext';
import AppText from './AppText';
import Button from './Button';
import { DialogContext } from './DialogContext';
import { useAnnouncement } from './useAnnouncement';

/** Confirms a destructive action. It is open while it is mounted. */
const ConfirmDialog = ({ title, message, confirmLabel, cancelLabel, onConfirm, onCancel }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const registerDialog = useContext(DialogContext);
  useAnnouncement(title);

  useEffect(() => registerDialog(), [registerDialog]);

  // The dialog does not move for the keyboard, which would cover its buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // Paper's Dialog wraps this Modal, but cannot translate the backdrop's label.
  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.close')}
        onDismiss={onCancel}
        contentContainerStyle={styles.dialog}
      >
        <View style={styles.content}>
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
        </View>
      </Modal>
    </Portal>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    dialog: {
      marginHorizontal: spacing.xl,
      borderRadius: radii.hero,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.sm, padding: spacing.xl },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
    action: { flexGrow: 1 },
  });

export default ConfirmDialog;
