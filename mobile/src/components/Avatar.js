import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import { radii } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeContext';

/** The first character of `nickname` in a circle, or a silhouette without one. */
const Avatar = ({ nickname, size, hasRing = false }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      aria-hidden
      style={[styles.circle, hasRing && styles.ring, { width: size, height: size }]}
    >
      {nickname ? (
        <AppText
          variant="heading"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.56 }}
        >
          {[...nickname][0]}
        </AppText>
      ) : (
        <Icon name="account" size={size * 0.55} color="textSecondary" />
      )}
    </View>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.avatar,
    },
    ring: { borderWidth: 2, borderColor: colors.accent },
  });

export default Avatar;
