import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { createSingleFlight } from '../utils/singleFlight';

/** A Pressable with pressed feedback. It ignores presses until an async `onPress` has settled. */
const Touchable = ({ role = 'button', style, onPress, ...pressableProps }) => {
  const [singleFlight] = useState(createSingleFlight);
  const handlePress = () => singleFlight.runTask('press', async () => onPress());

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});

export default Touchable;
