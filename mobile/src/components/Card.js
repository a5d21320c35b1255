import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeContext';
import Touchable from './Touchable';

/** A bordered surface. With `onPress` it is a control. */
const Card = ({ isHighlighted = false, style, ...containerProps }) => {
  const styles = useThemedStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isHighlighted && styles.highlighted, style]}
      {...containerProps}
    />
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      padding: spacing.gutter,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    highlighted: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  });

export default Card;
