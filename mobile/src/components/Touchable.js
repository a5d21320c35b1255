import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's pressed feedback. */
const Touchable = ({ role = 'button', style, ...pressableProps }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});

export default Touchable;
