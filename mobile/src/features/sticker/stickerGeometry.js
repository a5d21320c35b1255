import { TICKET_HEIGHT, TICKET_WIDTH } from '../attendance/components/ticket/ticketLayout';
import { getStickerSize } from './stickerCatalog';
import { MAX_STICKER_SCALE, MIN_STICKER_SCALE } from './stickerShapes';

// A `box` is a placement with its sticker's `size`. Its `x` and `y` locate the centre as fractions
// of the card; sizes and points are in ticket units. The worklets also run on the UI thread.

export const createBox = (placement) => ({
  ...placement,
  size: getStickerSize(placement.stickerKey),
});

const clampNumber = (value, minimum, maximum) => {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
};

const rotateVector = ({ x, y }, angle) => {
  'worklet';
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
};

const getOffsetFromCenter = (box, point) => {
  'worklet';
  return { x: point.x - box.x * TICKET_WIDTH, y: point.y - box.y * TICKET_HEIGHT };
};

export const clampScale = (scale) => {
  'worklet';
  return clampNumber(scale, MIN_STICKER_SCALE, MAX_STICKER_SCALE);
};

/** Returns the nearest `{ x, y, scale, rotation }` that is in range and wholly on the card. */
export const constrainTransform = ({ x, y, scale, rotation, size }) => {
  'worklet';
  const clampedScale = clampScale(scale);
  const cosine = Math.abs(Math.cos(rotation));
  const sine = Math.abs(Math.sin(rotation));
  const marginX = (clampedScale * (size.width * cosine + size.height * sine)) / 2 / TICKET_WIDTH;
  const marginY = (clampedScale * (size.width * sine + size.height * cosine)) / 2 / TICKET_HEIGHT;
  return {
    x: clampNumber(x, marginX, 1 - marginX),
    y: clampNumber(y, marginY, 1 - marginY),
    scale: clampedScale,
    rotation,
  };
};

/** Returns the size of the selection frame, which is also the sticker's touch target. */
export const getFrameSize = ({ size, scale }, minimumSide) => {
  'worklet';
  return {
    width: Math.max(size.width * scale, minimumSide),
    height: Math.max(size.height * scale, minimumSide),
  };
};

/** Returns the frontmost of `boxes`, which are ordered back to front, whose frame has `point`. */
export const findBoxAt = (boxes, point, minimumSide) => {
  'worklet';
  return boxes
    .filter((box) => {
      const offset = rotateVector(getOffsetFromCenter(box, point), -box.rotation);
      const { width, height } = getFrameSize(box, minimumSide);
      return Math.abs(offset.x) <= width / 2 && Math.abs(offset.y) <= height / 2;
    })
    .pop();
};

/** Returns the frame's bottom right corner, moved onto the card if it is outside. */
export const getHandlePoint = (box, minimumSide) => {
  'worklet';
  const { width, height } = getFrameSize(box, minimumSide);
  const offset = rotateVector({ x: width / 2, y: height / 2 }, box.rotation);
  return {
    x: clampNumber(box.x * TICKET_WIDTH + offset.x, 0, TICKET_WIDTH),
    y: clampNumber(box.y * TICKET_HEIGHT + offset.y, 0, TICKET_HEIGHT),
  };
};

/** A point nearer to the centre than to the handle is excluded, so a small sticker stays movable. */
export const isOnHandle = (box, point, minimumSide) => {
  'worklet';
  const handle = getHandlePoint(box, minimumSide);
  const offset = getOffsetFromCenter(box, point);
  const distance = Math.hypot(point.x - handle.x, point.y - handle.y);
  return distance <= minimumSide / 2 && distance < Math.hypot(offset.x, offset.y);
};

/** Returns the `scale` and `rotation` of `box` after its handle moves between the two points. */
export const calculateHandleTransform = (box, startPoint, endPoint) => {
  'worklet';
  const start = getOffsetFromCenter(box, startPoint);
  const end = getOffsetFromCenter(box, endPoint);
  return {
    scale: clampScale((box.scale * Math.hypot(end.x, end.y)) / Math.hypot(start.x, start.y)),
    rotation: box.rotation + Math.atan2(end.y, end.x) - Math.atan2(start.y, start.x),
  };
};

/** Returns the transform that centres a view of `viewSize` on `box`, from the card's top left. */
export const buildViewTransform = (box, viewSize, unit) => {
  'worklet';
  return [
    { translateX: (box.x * TICKET_WIDTH - viewSize.width / 2) * unit },
    { translateY: (box.y * TICKET_HEIGHT - viewSize.height / 2) * unit },
    { rotate: `${box.rotation.toFixed(4)}rad` },
  ];
};
