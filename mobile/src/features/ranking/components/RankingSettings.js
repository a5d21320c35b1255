import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import SwitchRow from '../../../components/SwitchRow';
import { useWriteDispatch } from '../../../store/useWriteDispatch';
import { selectAccount } from '../../auth/authSlice';
import { selectIsDeletionPending } from '../profileSelectors';
import { leaveRanking, saveNickname } from '../profileThunks';
import JoinRankingSheet from './JoinRankingSheet';
import NicknameSheet from './NicknameSheet';
import TotalsConflictPrompt from './TotalsConflictPrompt';

const RankingSettings = () => {
  const { t } = useTranslation();
  const dispatchWrite = useWriteDispatch();
  const account = useSelector(selectAccount);
  const isDeletionPending = useSelector(selectIsDeletionPending);
  const [openSheet, setOpenSheet] = useState(null); // null | 'nickname' | 'join'

  if (account === null) {
    return null;
  }
  return (
    <>
      <ListGroup title={t('ranking.title')}>
        <ListRow
          icon="card-account-details"
          label={t('ranking.nickname')}
          description={account.nickname ?? t('ranking.noNickname')}
          onPress={() => setOpenSheet('nickname')}
        />
        <SwitchRow
          icon="podium"
          label={t('ranking.participation')}
          description={t(
            isDeletionPending ? 'ranking.deletionPending' : 'ranking.participationHint',
          )}
          isOn={account.rankingOn}
          onChange={(isOn) => (isOn ? setOpenSheet('join') : dispatchWrite(leaveRanking()))}
        />
      </ListGroup>
      <TotalsConflictPrompt />
      {openSheet === 'join' && <JoinRankingSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'nickname' && (
        <NicknameSheet
          title={t('ranking.editNickname')}
          message={t('ranking.nicknameHint')}
          submitLabel={t('common.save')}
          createThunk={saveNickname}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
};

export default RankingSettings;
