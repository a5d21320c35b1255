import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Icon from '../../../components/Icon';
import { radii, sizes, ticketColors } from '../../../theme/theme';
import { buildViewTransform, getFrameSize, getHandlePoint } from '../stickerGeometry';

const HANDLE_SIZE = 28;

/** The outline and corner handle of the selected sticker. The canvas handles their touches. */
const SelectionFrame = ({ scene, unit }) => {
  const minimumSide = sizes.touchTarget / unit;
  const selectedBox = useDerivedValue(() => {
    const { boxes, selectedId } = scene.get();
    return boxes.find(({ id }) => id === selectedId) ?? null;
  });

  const outlineStyle = useAnimatedStyle(() => {
    const box = selectedBox.get();
    if (box === null) {
      return { opacity: 0 };
    }
    const size = getFrameSize(box, minimumSide);
    return {
      opacity: 1,
      width: size.width * unit,
      height: size.height * unit,
      transform: buildViewTransform(box, size, unit),
    };
  });

  const handleStyle = useAnimatedStyle(() => {
    const box = selectedBox.get();
    if (box === null) {
      return { opacity: 0 };
    }
    const { x, y } = getHandlePoint(box, minimumSide);
    return { opacity: 1, transform: [{ translateX: x * unit }, { translateY: y * unit }] };
  });

  return (
    <View aria-hidden style={styles.overlay}>
      <Animated.View style={[styles.outline, outlineStyle]} />
      <Animated.View style={[styles.handle, handleStyle]}>
        <Icon name="arrow-top-left-bottom-right" size={16} color="onAccent" />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  outline: {
    position: 'absolute',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: ticketColors.accent,
  },
  handle: {
    position: 'absolute',
    top: -HANDLE_SIZE / 2,
    left: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: ticketColors.body,
    backgroundColor: ticketColors.accent,
  },
});

export default SelectionFrame;
