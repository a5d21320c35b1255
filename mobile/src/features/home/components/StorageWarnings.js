import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../../components/Banner';
import { selectUnreadableCount, unreadableWarningDismissed } from '../../../store/lifecycleSlice';
import { selectRefreshError } from '../../fixture/fixtureSlice';

const StorageWarnings = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const unreadableCount = useSelector(selectUnreadableCount);
  const refreshError = useSelector(selectRefreshError);

  return (
    <>
      {unreadableCount > 0 && (
        <Banner
          message={t('storage.unreadable', { count: unreadableCount })}
          onDismiss={() => dispatch(unreadableWarningDismissed())}
        />
      )}
      {refreshError === 'storage' && <Banner message={t('storage.refreshFailed')} />}
    </>
  );
};

export default StorageWarnings;
