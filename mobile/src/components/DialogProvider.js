import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DialogContext } from './DialogContext';

/** Hides `children` from screen readers while a dialog is open, which Paper's Portal does not do. */
const DialogProvider = ({ children }) => {
  const [openDialogCount, setOpenDialogCount] = useState(0);

  const registerDialog = useCallback(() => {
    setOpenDialogCount((count) => count + 1);
    return () => setOpenDialogCount((count) => count - 1);
  }, []);

  // A collapsable view would be created and removed with each dialog, reparenting the navigator.
  return (
    <DialogContext value={registerDialog}>
      <View aria-hidden={openDialogCount > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
    </DialogContext>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default DialogProvider;
