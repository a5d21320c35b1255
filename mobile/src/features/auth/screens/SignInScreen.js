import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import TextButton from '../../../components/TextButton';
import Wordmark from '../../../components/Wordmark';
import { useCloseScreen } from '../../../navigation/useCloseScreen';
import { radii, spacing } from '../../../theme/theme';
import { selectIsSignedIn } from '../authSlice';
import CodeStep from '../components/CodeStep';
import EmailStep from '../components/EmailStep';

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isSignedIn = useSelector(selectIsSignedIn);
  const [{ step, email }, setProgress] = useState({ step: 'email', email: '' });

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) {
        navigation.goBack();
      }
    }, [isSignedIn, navigation]),
  );

  return (
    <Screen>
      <View style={styles.header}>
        <Wordmark />
        <IconButton icon="close" label={t('common.close')} onPress={closeScreen} />
      </View>
      <ScrollContent>
        <View style={styles.titleBlock}>
          <AppText role="heading" variant="title">
            {t(`auth.${step}Title`)}
          </AppText>
          <AppText color="textSecondary">{t(`auth.${step}Message`, { email })}</AppText>
        </View>
        <Card style={styles.card}>
          {step === 'email' ? (
            <EmailStep
              defaultEmail={email}
              onContinue={(newEmail) => setProgress({ step: 'code', email: newEmail })}
            />
          ) : (
            <CodeStep email={email} />
          )}
        </Card>
        {step === 'email' ? (
          <TextButton
            label={t('auth.privacyLink')}
            trailingIcon="chevron-right"
            onPress={() => navigation.navigate('Privacy')}
          />
        ) : (
          <TextButton
            label={t('auth.changeEmail')}
            onPress={() => setProgress({ step: 'email', email })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  titleBlock: { gap: spacing.xs, paddingVertical: spacing.sm },
  card: { gap: spacing.md, borderRadius: radii.hero },
});

export default SignInScreen;
