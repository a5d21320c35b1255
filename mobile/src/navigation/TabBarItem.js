import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeContext';

const TabBarItem = ({ icon, label, isFocused, onPress }) => {
  const styles = useThemedStyles(createStyles);
  const [focusProgress] = useState(() => new Animated.Value(isFocused ? 1 : 0));
  const iconScale = focusProgress.interpolate({ inputRange: [0, 1], outputRange: [1, 1.18] });
  const color = isFocused ? 'accentText' : 'textSecondary';

  useEffect(() => {
    Animated.timing(focusProgress, {
      toValue: isFocused ? 1 : 0,
      duration: 150,
      useNativeDriver: true,
    }).start();
  }, [focusProgress, isFocused]);

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isFocused}
      onPress={onPress}
      style={styles.item}
    >
      <Animated.View style={{ transform: [{ scale: iconScale }] }}>
        <Icon name={icon} size={22} color={color} />
      </Animated.View>
      <Animated.View style={[styles.indicator, { opacity: focusProgress }]} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    item: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
    indicator: { width: 18, height: 3, borderRadius: 2, backgroundColor: colors.accent },
  });

export default TabBarItem;
