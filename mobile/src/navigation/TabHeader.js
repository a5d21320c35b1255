import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import IconButton from '../components/IconButton';
import Wordmark from '../components/Wordmark';
import { selectIsOffline } from '../features/fixture/fixtureSelectors';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../theme/theme';

/** The header of a tab; the wordmark without a `title`. `children` are its own actions. */
const TabHeader = ({ title, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useSelector(selectIsOffline);

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {title ? (
          <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </AppText>
        ) : (
          <Wordmark />
        )}
        {isOffline && <Badge tone="neutral" icon="cloud-off-outline" label={t('common.offline')} />}
      </View>
      {children}
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});

export default TabHeader;
