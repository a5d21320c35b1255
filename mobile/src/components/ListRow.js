import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** A row of a ListGroup. With `onPress` it is a button; `children` are a trailing control. */
const ListRow = ({ icon, label, description, isDestructive = false, onPress, children }) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      {isDestructive ? (
        <View style={styles.destructiveIcon}>
          <Icon name={icon} color="error" />
        </View>
      ) : (
        <IconTile icon={icon} />
      )}
      <View style={styles.texts}>
        <AppText variant="bodyBold" color={isDestructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
      {onPress && <Icon name="chevron-right" color="textSecondary" />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  destructiveIcon: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
});

export default ListRow;
