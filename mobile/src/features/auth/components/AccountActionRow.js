import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useRequest } from '../../../api/useRequest';
import Banner from '../../../components/Banner';
import ConfirmDialog from '../../../components/ConfirmDialog';
import ListRow from '../../../components/ListRow';
import { useSnackbar } from '../../../components/SnackbarContext';
import { spacing } from '../../../theme/theme';
import { useTheme } from '../../../theme/ThemeContext';

/** A destructive row that dispatches `createThunk()` once `dialog`, ConfirmDialog's texts, is confirmed. */
const AccountActionRow = ({ icon, label, dialog, successMessage, failureMessage, createThunk }) => {
  const { colors } = useTheme();
  const showSnackbar = useSnackbar();
  const { isBusy, errorMessage, runRequest } = useRequest();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = async () => {
    setIsConfirming(false);
    if (await runRequest(createThunk())) {
      showSnackbar(successMessage);
    }
  };

  return (
    <>
      <ListRow
        isDestructive
        icon={icon}
        label={label}
        onPress={isBusy ? undefined : () => setIsConfirming(true)}
      >
        {isBusy && <ActivityIndicator color={colors.error} />}
      </ListRow>
      {errorMessage && (
        <View style={styles.error}>
          <Banner message={`${failureMessage} ${errorMessage}`} />
        </View>
      )}
      {isConfirming && (
        <ConfirmDialog
          {...dialog}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});

export default AccountActionRow;
