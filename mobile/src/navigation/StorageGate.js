import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import Wordmark from '../components/Wordmark';
import { selectLoadStatus } from '../store/lifecycleSlice';

/** Renders `children` once the stored state is loaded, so a failed read never looks like no data. */
const StorageGate = ({ loadStoredState, children }) => {
  const { t } = useTranslation();
  const loadStatus = useSelector(selectLoadStatus);

  useEffect(() => {
    loadStoredState();
  }, [loadStoredState]);

  if (loadStatus === 'ready') {
    return children;
  }
  return (
    <Screen>
      <View style={styles.content}>
        {loadStatus === 'loading' && <Wordmark />}
        {loadStatus === 'failed' && (
          <EmptyState
            icon="database-alert-outline"
            title={t('storage.readFailedTitle')}
            message={t('storage.readFailedMessage')}
          >
            <Button label={t('common.retry')} onPress={loadStoredState} />
          </EmptyState>
        )}
        {loadStatus === 'newerSchema' && (
          <EmptyState
            icon="update"
            title={t('storage.newerSchemaTitle')}
            message={t('storage.newerSchemaMessage')}
          />
        )}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default StorageGate;
