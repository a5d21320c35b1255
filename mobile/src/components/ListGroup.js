import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import { useThemedStyles } from '../theme/ThemeContext';
import AppText from './AppText';
import Card from './Card';

/** A card of ruled rows under an optional `title`. */
const ListGroup = ({ title, children }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.group}>
      {title && (
        <AppText role="heading" variant="captionBold" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.ruled}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
};

const createStyles = (colors) =>
  StyleSheet.create({
    group: { gap: spacing.sm },
    title: { marginTop: spacing.sm, marginLeft: spacing.xs },
    card: { padding: 0 },
    ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  });

export default ListGroup;
