import { useEffect } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { sizes } from '../../theme/theme';
import { TICKET_HEIGHT, TICKET_WIDTH } from '../attendance/components/ticket/ticketLayout';
import {
  calculateHandleTransform,
  clampScale,
  constrainTransform,
  createBox,
  findBoxAt,
  isOnHandle,
} from './stickerGeometry';

/** The touch area extends this far around the card, so that a handle on its edge is reachable. */
export const CANVAS_PADDING = 16;

const MIN_DRAG_DISTANCE = 3;

const createScene = (placements, selectedId) => ({ boxes: placements.map(createBox), selectedId });

const getCardPoint = ({ x, y }, unit) => {
  'worklet';
  return { x: (x - CANVAS_PADDING) / unit, y: (y - CANVAS_PADDING) / unit };
};

/**
 * Returns one `gesture` for the whole canvas and the shared `scene` that it edits on the UI thread.
 * The first finger picks the sticker, so the second may land anywhere. React receives one action,
 * when the last finger lifts.
 */
export const useStickerGestures = ({ placements, selectedId, unit, dispatchEdit }) => {
  const scene = useSharedValue(createScene(placements, selectedId));
  // Null between touches. `box` is unconstrained, so it follows a finger past the edge and back.
  const touch = useSharedValue(null);

  useEffect(() => {
    scene.set(createScene(placements, selectedId));
  }, [placements, scene, selectedId]);

  const handleBegin = (event) => {
    'worklet';
    const current = scene.get();
    const minimumSide = sizes.touchTarget / unit;
    const startPoint = getCardPoint(event, unit);
    const selectedBox = current.boxes.find(({ id }) => id === current.selectedId);
    const isHandle = selectedBox !== undefined && isOnHandle(selectedBox, startPoint, minimumSide);
    const touchedBox = isHandle ? selectedBox : findBoxAt(current.boxes, startPoint, minimumSide);
    touch.set({
      startPoint,
      isHandle,
      touchedBox,
      box: touchedBox ?? selectedBox,
      hasMoved: false,
    });
  };

  const updateBox = (changes) => {
    'worklet';
    const box = { ...touch.get().box, ...changes };
    touch.set({ ...touch.get(), box, hasMoved: true });
    const constrainedBox = { ...box, ...constrainTransform(box) };
    scene.set({
      boxes: scene.get().boxes.map((other) => (other.id === box.id ? constrainedBox : other)),
      selectedId: box.id,
    });
  };

  const handlePan = (event) => {
    'worklet';
    const { startPoint, isHandle, touchedBox, box } = touch.get() ?? {};
    if (isHandle) {
      updateBox(calculateHandleTransform(touchedBox, startPoint, getCardPoint(event, unit)));
    } else if (touchedBox || (box && event.numberOfPointers > 1)) {
      updateBox({
        x: box.x + event.changeX / unit / TICKET_WIDTH,
        y: box.y + event.changeY / unit / TICKET_HEIGHT,
      });
    }
  };

  const handlePinch = ({ scaleChange }) => {
    'worklet';
    const box = touch.get()?.box;
    if (box) {
      updateBox({ scale: clampScale(box.scale * scaleChange) });
    }
  };

  const handleRotation = ({ rotationChange }) => {
    'worklet';
    const box = touch.get()?.box;
    if (box) {
      updateBox({ rotation: box.rotation + rotationChange });
    }
  };

  // A second finger turns a handle drag into a pinch.
  const handleTouchesDown = ({ numberOfTouches }) => {
    'worklet';
    if (numberOfTouches > 1 && touch.get()?.isHandle) {
      touch.set({ ...touch.get(), isHandle: false });
    }
  };

  const handleFinalize = () => {
    'worklet';
    const { touchedBox, box, hasMoved } = touch.get() ?? {};
    touch.set(null);
    scheduleOnRN(
      dispatchEdit,
      hasMoved
        ? { type: 'transform', id: box.id, transform: constrainTransform(box) }
        : { type: 'select', id: touchedBox?.id ?? null },
    );
  };

  const gesture = useSimultaneousGestures(
    usePanGesture({
      minDistance: MIN_DRAG_DISTANCE,
      averageTouches: true,
      onBegin: handleBegin,
      onTouchesDown: handleTouchesDown,
      onUpdate: handlePan,
      onFinalize: handleFinalize,
    }),
    usePinchGesture({ onUpdate: handlePinch }),
    useRotationGesture({ onUpdate: handleRotation }),
  );

  return { gesture, scene };
};
