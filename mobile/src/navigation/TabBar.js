import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../theme/ThemeContext';
import TabBarItem from './TabBarItem';

const TAB_ICONS = { Home: 'home', Records: 'ticket', Stats: 'chart-bar', Friends: 'account-group' };

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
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
