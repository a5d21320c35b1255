import { StyleSheet } from 'react-native';
import { sizes } from '../theme/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, color, isDisabled = false, onPress }) => (
  <Touchable
    aria-label={label}
    disabled={isDisabled}
    onPress={onPress}
    style={[styles.button, isDisabled && styles.disabled]}
  >
    <Icon name={icon} size={24} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});

export default IconButton;
