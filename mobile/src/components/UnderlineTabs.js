import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeContext';
import AppText from './AppText';
import Touchable from './Touchable';

/** `tabs` are `{ value, label, count }`. */
const UnderlineTabs = ({ tabs, value, onChange }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={String(tab.value)}
              role="tab"
              aria-label={`${tab.label} ${tab.count}`}
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <AppText variant="bodyBold" color={isSelected ? 'text' : 'textSecondary'}>
                {tab.label}
              </AppText>
              <AppText variant="captionBold" color={isSelected ? 'accentText' : 'textSecondary'}>
                {tab.count}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
    tabs: { flexGrow: 1, paddingHorizontal: spacing.sm },
    tab: {
      flexGrow: 1,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      borderBottomWidth: 3,
      borderBottomColor: 'transparent',
    },
    selected: { borderBottomColor: colors.accent },
  });

export default UnderlineTabs;
