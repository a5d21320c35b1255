import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeContext';

const PercentageBar = ({ percentage }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      height: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.neutral,
      overflow: 'hidden',
    },
    fill: { flex: 1, backgroundColor: colors.accent },
  });

export default PercentageBar;
