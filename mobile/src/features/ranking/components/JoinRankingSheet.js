import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectPublishedTotals } from '../profileSelectors';
import { joinRanking } from '../profileThunks';
import NicknameSheet from './NicknameSheet';

/** Asks for a nickname and for consent to upload it with the totals, in one step. */
const JoinRankingSheet = ({ onJoined, onClose }) => {
  const { t } = useTranslation();
  const totals = t('common.totals', useSelector(selectPublishedTotals));
  return (
    <NicknameSheet
      title={t('ranking.join')}
      message={t('ranking.consent', { totals })}
      submitLabel={t('ranking.agree')}
      createThunk={joinRanking}
      onSaved={onJoined}
      onClose={onClose}
    />
  );
};

export default JoinRankingSheet;
