import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Wordmark from '../../../components/Wordmark';
import { useWriteDispatch } from '../../../store/useWriteDispatch';
import { spacing } from '../../../theme/theme';
import PendingInviteBanner from '../../invite/components/PendingInviteBanner';
import LeagueTeamPicker from '../components/LeagueTeamPicker';
import { updateSettings } from '../settingsSlice';

const OnboardingScreen = () => {
  const { t } = useTranslation();
  const dispatchWrite = useWriteDispatch();
  const [myTeamId, setMyTeamId] = useState(null);

  return (
    <Screen
      footer={
        <Button
          label={t('settings.start')}
          isDisabled={myTeamId === null}
          onPress={() => dispatchWrite(updateSettings({ myTeamId }))}
        />
      }
    >
      <ScrollContent>
        <View style={styles.titleBlock}>
          <Wordmark />
          <AppText role="heading" variant="title" style={styles.title}>
            {t('settings.onboardingTitle')}
          </AppText>
          <AppText color="textSecondary">{t('settings.onboardingMessage')}</AppText>
        </View>
        <PendingInviteBanner />
        <LeagueTeamPicker selectedTeamId={myTeamId} onSelect={setMyTeamId} />
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  titleBlock: { gap: spacing.xs, paddingVertical: spacing.md },
  title: { marginTop: spacing.lg },
});

export default OnboardingScreen;
