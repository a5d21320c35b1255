import { createArtwork, drawLine, drawShape, GREY, INK, SQUARE, traceCircle } from './drawing';

/** Represents, in the editor, a sticker whose key this version does not have. */
export const UNKNOWN_ARTWORK = createArtwork(SQUARE, [
  drawShape(traceCircle(60, 59, 46), GREY),
  drawLine('M45 46c0-19 31-19 31-1 0 12-16 11-16 24M60 85v1', INK, 9),
]);
