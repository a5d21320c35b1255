import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCloseScreen } from '../navigation/useCloseScreen';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../theme/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** The header of a screen above the tabs. `children` are its trailing actions. */
const StackHeader = ({ title, subtitle, children }) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={closeScreen} />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="captionBold" color="accentText">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.sm },
});

export default StackHeader;
