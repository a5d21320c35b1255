import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/theme';
import Card from './Card';
import Icon from './Icon';

/** A picture, `leading`, beside the lines of text in `children`. With `onPress` it is a button. */
const ProfileCard = ({ leading, onPress, children }) => (
  <Card onPress={onPress} style={styles.card}>
    {leading}
    <View style={styles.texts}>{children}</View>
    {onPress && <Icon name="chevron-right" color="textSecondary" />}
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

export default ProfileCard;
