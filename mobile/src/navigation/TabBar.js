import { Platform, StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../theme/ThemeContext';
import TabBarItem from './TabBarItem';

const TAB_ICONS = { Home: 'home', Records: 'ticket', Stats: 'chart-bar', Friends: 'account-group' };

// iOS has no trait for `tablist`. Under `tabbar`, VoiceOver reads the items as tabs.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View accessibilityRole={BAR_ROLE} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          icon={TAB_ICONS[route.name]}
          label={descriptors[route.key].options.title}
          isFocused={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });

export default TabBar;
