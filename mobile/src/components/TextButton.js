import { StyleSheet } from 'react-native';
import { sizes } from '../theme/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TextButton = ({ label, trailingIcon, onPress }) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.button}>
    <AppText variant="captionBold" color="accentText">
      {label}
    </AppText>
    {trailingIcon && <Icon name={trailingIcon} size={16} color="accentText" />}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default TextButton;
