import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTicketUnit } from '../../attendance/components/ticket/ticketLayout';
import { getStickerSize, isKnownSticker } from '../stickerCatalog';
import { buildViewTransform } from '../stickerGeometry';
import StickerImage from './StickerImage';

// The SVG is rasterized once at this scale, and a gesture changes only the view's transform.
const RASTER_SCALE = 2;

const MOVE_STEP = 0.05;
const SCALE_FACTOR = 1.25;
const ROTATION_STEP = Math.PI / 12;

const TRANSFORMS_BY_ACTION = {
  moveLeft: ({ x }) => ({ x: x - MOVE_STEP }),
  moveRight: ({ x }) => ({ x: x + MOVE_STEP }),
  moveUp: ({ y }) => ({ y: y - MOVE_STEP }),
  moveDown: ({ y }) => ({ y: y + MOVE_STEP }),
  enlarge: ({ scale }) => ({ scale: scale * SCALE_FACTOR }),
  shrink: ({ scale }) => ({ scale: scale / SCALE_FACTOR }),
  rotateLeft: ({ rotation }) => ({ rotation: rotation - ROTATION_STEP }),
  rotateRight: ({ rotation }) => ({ rotation: rotation + ROTATION_STEP }),
};

const ACTION_NAMES = [...Object.keys(TRANSFORMS_BY_ACTION), 'bringToFront', 'delete'];

/** A sticker that follows the shared `scene` and offers each edit as a screen-reader action. */
const EditableSticker = ({ placement, teamColor, scene, dispatchEdit }) => {
  const { t } = useTranslation();
  const unit = useTicketUnit();
  const { id, stickerKey } = placement;
  const size = getStickerSize(stickerKey, RASTER_SCALE);
  const name = t(isKnownSticker(stickerKey) ? `sticker.names.${stickerKey}` : 'sticker.unknown');

  const animatedStyle = useAnimatedStyle(() => {
    // A new sticker renders before the scene has it.
    const box = scene.get().boxes.find((other) => other.id === id) ?? placement;
    return {
      transform: [...buildViewTransform(box, size, unit), { scale: box.scale / RASTER_SCALE }],
    };
  });

  const handleAccessibilityAction = ({ nativeEvent: { actionName } }) => {
    const getTransform = TRANSFORMS_BY_ACTION[actionName];
    dispatchEdit(
      getTransform
        ? { type: 'transform', id, transform: getTransform(placement) }
        : { type: actionName, id },
    );
  };

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('sticker.placed', { name })}
      aria-valuetext={t('sticker.position', {
        x: Math.round(placement.x * 100),
        y: Math.round(placement.y * 100),
        scale: Math.round(placement.scale * 100),
        degrees: Math.round((placement.rotation * 180) / Math.PI) % 360,
      })}
      accessibilityActions={ACTION_NAMES.map((actionName) => ({
        name: actionName,
        label: t(`sticker.actions.${actionName}`),
      }))}
      onAccessibilityAction={handleAccessibilityAction}
      style={[
        styles.sticker,
        { width: size.width * unit, height: size.height * unit },
        animatedStyle,
      ]}
    >
      <StickerImage stickerKey={stickerKey} teamColor={teamColor} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  sticker: { position: 'absolute', top: 0, left: 0 },
});

export default EditableSticker;
