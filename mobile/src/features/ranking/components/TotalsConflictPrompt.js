import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ConfirmDialog from '../../../components/ConfirmDialog';
import Icon from '../../../components/Icon';
import { useWriteDispatch } from '../../../store/useWriteDispatch';
import { spacing } from '../../../theme/theme';
import { selectIsRankingOn, selectRetainedTotals } from '../../auth/authSlice';
import OpenRestoreButton from '../../backup/components/OpenRestoreButton';
import { selectTotals } from '../../stats/statsSelectors';
import { resumeTotalsUpload } from '../profileThunks';

/** Asks before this phone's totals replace server totals that covered more games at sign-in. */
const TotalsConflictPrompt = () => {
  const { t } = useTranslation();
  const dispatchWrite = useWriteDispatch();
  const isRankingOn = useSelector(selectIsRankingOn);
  const retainedTotals = useSelector(selectRetainedTotals);
  const localTotals = useSelector(selectTotals);
  const [isConfirming, setIsConfirming] = useState(false);

  if (!isRankingOn || retainedTotals === null) {
    return null;
  }
  const totalsTexts = {
    serverTotals: t('common.totals', retainedTotals),
    localTotals: t('common.totals', localTotals),
  };

  const handleReplace = () => {
    setIsConfirming(false);
    dispatchWrite(resumeTotalsUpload());
  };

  return (
    <Card style={styles.card}>
      <View style={styles.titleLine}>
        <Icon name="pause-circle" color="accentText" />
        <AppText role="heading" variant="bodyBold" style={styles.title}>
          {t('ranking.conflict.title')}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('ranking.conflict.message', totalsTexts)}
      </AppText>
      <OpenRestoreButton variant="primary" />
      <Button
        variant="secondary"
        label={t('ranking.conflict.useLocal')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('ranking.conflict.confirmTitle', totalsTexts)}
          message={t('ranking.conflict.confirmMessage')}
          confirmLabel={t('ranking.conflict.replace')}
          onConfirm={handleReplace}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

export default TotalsConflictPrompt;
